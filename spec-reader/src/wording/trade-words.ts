import { wordSet } from './pattern';

/**
 * What the trade calls things and their properties, in the singular. Words from here alone
 * describe a product, and do not name its maker.
 */
export const TRADE_WORDS = wordSet(`
  absorption access accessory acetal acoustic acoustical acrylic acrylonitrile actuator adapter
  adhesive adjustable admixture aggregate agrifiber air airstream alarm alclad aliphatic alkyd
  allen alloy aluminium aluminum ampacity anchor anchorage angle annealed annunciator anodic
  anodized appearance application aquastat aramid architectural area arrester arrestor asphalt
  assembly astragal attachment austenitic automatic backbox backdraft backer backerboard
  backfill backflow backing backplate backset backsplash bacnet baffle balancing ball ballast
  bar barrier base basecoat baseplate batt battery beam bearing bentonite bibb bilevel
  bituminous black blade blanket block blockfiller blue bluetooth board body boiler bolt bond
  bonderized bonding borosilicate box bracket brass breaker brick brinell bronze brown btu btuh
  building bullnose bumper buna buna-n busbar busduct bushing busway butadiene butt butterfly
  butyl bypass cabinet cable cabling cap capacity carpet casework casing cast category caulk
  caulking ceiling cellulosic celsius cement cementboard cementitious ceramic certificate
  certification chalkrail channel characteristic check chiller chloroprene chrome chromium
  circuit city cladding clamp class classification cleaner cleanout clear clearcoat clip closer
  closure coat coating coil cold color colour column commercial compliance component composite
  composition compound compressor concealed concrete condensate condenser conductor conduit
  configuration connection connector construction contactor continuous contract control
  controller coping copper cord core coreboard corner cornerbead counterflashing countertop
  coupler coupling cover coverboard covering coverplate crosslinked cupronickel curb curing
  curtain curtainwall cycloaliphatic cylinder cylindrical damper dampproofing data date
  daylighting deadbolt deadlatch deadlock deck decorative delrin densifier density depth
  description design detector device diameter diffuser dimension dimmable disconnect dispenser
  distribution domestic door double downlight draftstopping drain drainage drawer drywall duct
  ductile ductwork durometer dustproof dusttight duty edge eggshell elastomer elastomeric
  electric electrical electrified electromagnetic electronic elevator emergency enamel enclosure
  end entrance epoxy equipment escutcheon ethernet european exhaust exit expansion
  explosionproof exposed exterior extruded extrusion fabric fabrication face faceplate facing
  factory fahrenheit falsework fan fascia fastener faucet feature felt ferritic ferroalloy
  ferrous fiber fiberboard fiberglass filler film filter finish fire fireblocking fireproofing
  firesafing firestat firestop firestopping first fitting fixture flange flashing flat flexible
  floor flooring flowmeter fluid fluorocarbon fluoroelastomer fluoroplastic fluoropolymer flush
  flushbolt flushometer foam form formwork frame framing freezestat friday frit fritted function
  fuse fusible gage galvalume galvanized galvanneal galvannealed gas gasket gasketing gate gauge
  gelcoat general generator geocomposite geogrid geomembrane geotextile gigabit glass glazed
  glazing gloss grade grating gray graywater green grille grommet ground grounding grout guard
  gutter gypsum handhole handle handrail handwheel hanger hardboard hardener hardware hastelloy
  hatch head headrail heat heater heating heavy height high hinge hoistway holder holeless
  hollow hook horizontal hose hosebibb hot housing hubless humidistat hydrant hydraulic
  hydromulch hydronic hydroseed hylar hypalon identification impact inconel indoor inlet
  installation insulated insulating insulation interior interlayer intermediate intumescent iron
  isolation isolator jack jacket jamb joint kcmil key keybox keying keypad keyswitch keyway kick
  kickplate kit kraft kynar label laminate laminated lamp latch latchbolt latchset latex
  lavatory length level lever light lighting liner lining liquid liquidtight load loadcenter
  location lock lockable locker lockset lonworks louver louvre low lumber lumens luminaire
  magmeter magnetic manway markerboard martensitic masonry mastic mat material maximum
  mechanical medium melamine membrane mesh metal metallic meter method microswitch midcoat
  mifare millwork mineral minimum mirror modbus modular module molding monday monel monitor
  mortar mortise motor mounted mounting mullion muntin mycorrhizal nailbase nailer name neoprene
  nickel nitrile nitronic nominal non nonmetallic nonshrink novolac nylon oiltight one opening
  operation operator option orange outdoor outlet overhead packless pad paint panel panelboard
  panic parging particleboard partition passivated patchcord pattern paver paving penetration
  performance perlite phenolic phillips photoluminescent photosensor pipe piping pivot plaster
  plastic plasticizer plate plug plumbing plywood polyamide polyamine polyaspartic polybutene
  polybutylene polycarbonate polyester polyether polyethylene polyimide polyiso polyisobutylene
  polyisocyanurate polymer polyolefin polypropylene polystyrene polysulfide
  polytetrafluoroethylene polyurea polyurethane polyvinyl polyvinylidene porcelain portland post
  powder power pozzolan pozzolanic pre precast prefinished preformed pressure preventer prime
  primecoat primer prior product profibus profile property protection protective pull pullbox
  pump purlin push pushbutton quadplex qualification quality quantity raceway rack rail railing
  raintight rated rating reader rebar receptacle recessed red refrigerant register reglet
  regulator reinforced reinforcement reinforcing relay relief report requirement resilient resin
  resistance resistant resistive retardant retarder rigid riprap rod roof roofing rooftop
  rotameter rubber safety safing sample satin saturday screen screw seal sealant sealer sealing
  seam seat second security seismic semi semigloss sensor service set setpoint shade shaftliner
  shaftwall shape sheathing sheen sheet sheetmetal shelf shield shingle shop shore shotcrete
  shower sidelite sidesplash siding sightline sign silane silencer silicone sill siloxane single
  singlemode sink siphon size skylight sleeve slide sliding smoke snubber soffit solid sound
  source spacer spandrel specialty speed spray sprayhead spring sprinkler spunbonded stain
  stainless stair standard starter station steel stellite stepflashing stone stop storefront
  stormwater strainer strap strength strike strip structural stud submittal substrate sunday
  superplasticizer support surface suspension sweep switch switchboard switchgear syphon system
  tackable tackboard tackifier tamperproof tank tape teflon temperature tempered terminal
  termination terrazzo test texture thermal thermistor thermometer thermoplastic thermoset
  thermosetting thermostat thermowell thickness thinset third three threshold thursday tile
  title toeboard toilet tolerance topcoat topset torx touchpad track transformer transition trap
  tray tread treatment trim troffer tube tubing tuesday two undercoater underdrain underlayment
  underslab unit urethane urinal vacuum valve vandalproof vapor vaportight varnish veneer vent
  vertical vibration vinyl viton voltage volume wainscot walkpad wall wallboard wallbox
  wallcovering wallplate warranty washer water waterproof waterproofing waterstop weather
  weatherproof weatherstrip weatherstripping weathertight wednesday weight welded weldment wheel
  wheelstop white width wiegand wifi windborne window wire wirenut wireway wiring wood wool work
  wye wythe yellow zigbee zinc`);
