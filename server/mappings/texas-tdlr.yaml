# Projects registered with the Texas Department of Licensing and Regulation for accessibility review.
title: Texas Department of Licensing and Regulation
idPrefix: tx-
dateOrder: mdy

project:
  id: project_number
  title: project_name
  description: { column: [scope, work_type, facility_name], join: "\n" }
  # The list has no stage. A project is registered when its plans go for review.
  stage: { constant: design }
  value: { column: est_cost, unknown: 0 }
  currency: { constant: USD }
  address: location_address
  county: location_county
  region: { constant: TX }

firms:
  - role: owner
    name: own_name
    address: own_address
    phone: own_phone
  - role: architect
    name: design_name
    address: design_address
    phone: design_phone
