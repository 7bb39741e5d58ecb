# The Province of British Columbia's quarterly inventory: its workbook, or a CSV of the data sheet.
title: BC Major Projects Inventory
sheet: mpi_dataset
idPrefix: bc-

project:
  id: PROJECT_ID
  title: PROJECT_NAME
  description: PROJECT_DESCRIPTION
  stage:
    - column: UPDATE_ACTIVITY
      values:
        Cancelled-removing next issue: cancelled
    - column: PROJECT_STATUS
      values:
        Construction started: construction
        On hold: on_hold
        Completed: completed
    - column: PROJECT_STAGE
      values:
        Preliminary/Feasibility: planning
        Consultation/Approvals: planning
        Permitting: design
        Tender/Preconstruction: bidding
    - column: PROJECT_STATUS
      values:
        Proposed: planning
  value: { column: ESTIMATED_COST, unit: 1000000, unknown: 0 }
  currency: { constant: CAD }
  buildingType:
    - column: PROJECT_TYPE
      values:
        Educational Services: Education
        Health Care and Social Assistance: Healthcare
        Arts, Entertainment & Recreation: Recreation
        Seniors housing: Seniors Housing
        Mixed use - Residential/Commercial/Retail/ Industrial: Mixed use
        Mixed use - Commercial/Retail/ Industrial/Residential: Mixed use
        Residential/Commercial: Mixed use
        Residential/Commercial/Retail: Mixed use
        Residential/Retail: Mixed use
        Retail/Residential: Mixed use
        Residential/Accommodation: Mixed use
        Accommodation/Residential: Mixed use
    - PROJECT_TYPE
  town: MUNICIPALITY
  region: { constant: BC }
  lat: { column: LATITUDE, optional: true }
  lon: { column: LONGITUDE, optional: true }

firms:
  - role: owner
    name: { column: DEVELOPER, split: [/, "\n"] }
    # A number with a name after it is somebody else's, usually the town hall's.
    phone:
      { column: TELEPHONE, split: [Toll Free, "\n"], matching: '^\W*\d[^a-z$]+$', optional: true }
  - role: architect
    name: { column: ARCHITECT, split: [/, "\n"] }
