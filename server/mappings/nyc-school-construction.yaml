# The NYC School Construction Authority's active projects under construction.
title: NYC School Construction Authority
idPrefix: nyc-
key: [Building ID, Project Description]

project:
  title: { column: [School Name, Project Description], join: ': ' }
  description: Project Description
  stage: { constant: construction }
  value: { column: Construction Award, unknown: 0 }
  currency: { constant: USD }
  buildingType: { constant: Education }
  address: Building Address
  # Latitude, Longitude, Postcode and Borough mostly belong to some other school. The street and
  # BoroughCode are right, and an approximate position is better than an exact one that is wrong.
  town:
    column: BoroughCode
    values: { M: Manhattan, X: Bronx, K: Brooklyn, Q: Queens, R: Staten Island }
  region: { constant: NY }

firms:
  - role: owner
    name: { constant: NYC School Construction Authority }
