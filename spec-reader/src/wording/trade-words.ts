import { wordSet } from './pattern';

/**
 * What the trade calls things and their properties, in the singular. Words from here alone
 * describe a product, and do not name its maker.
 */
export const TRADE_WORDS = wordSet(`
  absorption access accessory acoustic acoustical acrylic actuator adapter adhesive adjustable
  admixture aggregate agrifiber air alarm alkyd allen alloy aluminium aluminum anchor anchorage
  angle annealed anodic anodized appearance application architectural area asphalt assembly
  attachment austenitic automatic backdraft backer backflow backing bacnet baffle balancing ball
  ballast bar barrier base batt battery beam bearing bituminous black blade blanket block blue
  board body boiler bolt bond bonding box bracket brass breaker brick brinell bronze brown btu
  btuh building bumper buna buna-n bushing busway butt butterfly butyl cabinet cable cabling cap
  capacity carpet casework casing cast category caulk caulking ceiling cellulosic celsius cement
  cementitious ceramic certificate certification channel characteristic check chiller chrome
  circuit city cladding clamp class classification cleaner cleanout clear clip closer closure
  coat coating coil cold color colour column commercial compliance component composite
  composition compound compressor concealed concrete condensate condenser conductor conduit
  configuration connection connector construction contactor continuous contract control
  controller coping copper cord core corner countertop coupling cover covering curb curing
  curtain curtainwall cylinder cylindrical damper dampproofing data date deadbolt deadlock deck
  decorative density depth description design detector device diameter diffuser dimension
  disconnect dispenser distribution domestic door double drain drainage drawer drywall duct
  ductile ductwork duty edge eggshell elastomer elastomeric electric electrical electrified
  electromagnetic electronic elevator emergency enamel enclosure end entrance epoxy equipment
  escutcheon ethernet european exhaust exit expansion exposed exterior extruded extrusion fabric
  fabrication face facing factory fahrenheit fan fascia fastener faucet feature felt ferrous
  fiber fiberboard fiberglass filler film filter finish fire fireproofing firestop firestopping
  first fitting fixture flange flashing flat flexible floor flooring fluid fluorocarbon
  fluoropolymer flush foam form frame framing friday function fuse fusible gage galvanized
  galvannealed gas gasket gasketing gate gauge general generator geotextile glass glazed glazing
  gloss grade grating gray green grille grommet ground grounding grout guard gutter gypsum
  handle handrail hanger hardboard hardener hardware hatch head heat heater heating heavy height
  high hinge holder hollow hook horizontal hose hot housing hydrant hydraulic hydronic hylar
  hypalon identification impact indoor inlet installation insulated insulating insulation
  interior intermediate intumescent iron isolation isolator jack jacket jamb joint key keying
  keypad kick kickplate kit kynar label laminate laminated lamp latch latchbolt latchset latex
  lavatory length level lever light lighting liner lining liquid load location lock locker
  lockset louver louvre low lumber luminaire magnetic masonry mastic mat material maximum
  mechanical medium melamine membrane mesh metal metallic meter mineral minimum mirror modbus
  modular module molding monday monel monitor mortar mortise motor mounted mounting mullion name
  neoprene nitrile nominal non nonmetallic nonshrink nylon one opening operation operator option
  orange outdoor outlet overhead pad paint panel panelboard panic particleboard partition
  pattern paver paving penetration performance phenolic phillips pipe piping pivot plaster
  plastic plate plug plumbing plywood polycarbonate polyester polyethylene polyisobutylene
  polyisocyanurate polymer polyolefin polypropylene polystyrene polysulfide polyurethane
  polyvinyl porcelain portland post powder power pre precast prefinished preformed pressure
  preventer prime primer prior product profile property protection protective pull pump push
  qualification quality quantity raceway rack rail railing rated rating reader receptacle
  recessed red refrigerant register reglet regulator reinforced reinforcement reinforcing relay
  relief report requirement resilient resin resistance resistant resistive retardant retarder
  rigid rod roof roofing rooftop rubber safety sample satin saturday screen screw seal sealant
  sealer sealing seam seat second security seismic semi semigloss sensor service set shade shape
  sheathing sheen sheet shelf shield shingle shop shore shower siding sign silencer silicone
  sill single sink size skylight sleeve slide sliding smoke solid sound source spacer specialty
  speed spray spring sprinkler stain stainless stair standard starter station steel stone stop
  storefront strainer strap strength strike strip structural stud substrate sunday support
  surface suspension sweep switch switchboard switchgear system tank tape teflon temperature
  tempered terminal termination terrazzo test texture thermal thermometer thermoplastic
  thermostat thickness third three threshold thursday tile title toilet tolerance topcoat torx
  touchpad track transformer transition trap tray tread treatment trim tube tubing tuesday two
  undercoater underlayment unit urethane urinal vacuum valve vapor varnish veneer vent vertical
  vibration vinyl viton voltage volume wainscot wall wallboard warranty washer water waterproof
  waterproofing waterstop weather weatherproof weatherstrip weatherstripping wednesday weight
  welded wheel white width windborne window wire wireway wiring wood wool work yellow zinc`);
