# The Government of Ontario's list of key infrastructure projects.
title: Ontario Builds
idPrefix: on-
# One community can have several projects of one name, even at one address.
key: [Category, Community, Project, Address, Description, Result]

project:
  title:
    - Project
    - { column: [Category, Community], join: ' project in ' }
  description: { column: [Description, Result], join: "\n" }
  stage:
    column: Status
    values:
      Planning: planning
      Under construction: construction
      Complete: completed
  value: { column: Estimated Total Budget, unknown: 0 }
  currency: { constant: CAD }
  buildingType:
    - { column: Category, values: { Health care: Healthcare } }
    - Category
  address: Address
  town: Community
  county: Area
  region: { constant: ON }
  # A project on several sites is placed at the first.
  lat: { column: Latitude, split: '|' }
  lon: { column: Longitude, split: '|' }
