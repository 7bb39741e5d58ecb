import { wordSet } from './pattern';

/**
 * What the trade calls things and their properties, in the singular. Words from here alone
 * describe a product, and do not name its maker.
 */
export const TRADE_WORDS = wordSet(`
  absorption access accessory acoustic acoustical acrylic actuator adapter adhesive adjustable
  admixture aggregate agrifiber air alarm alkyd alloy aluminium aluminum anchor anchorage angle annealed anodic
  anodized appearance application architectural area asphalt assembly attachment austenitic automatic
  backdraft backer backflow backing baffle balancing ball ballast bar barrier base batt battery beam
  bearing bituminous black blade blanket block board body boiler bolt bond bonding box bracket brass
  breaker brick bronze building bumper bushing busway butt butterfly butyl cabinet cable cabling cap
  capacity carpet casework casing cast caulk caulking ceiling cellulosic cement cementitious ceramic
  certificate certification channel characteristic check chiller chrome circuit city cladding clamp class
  classification cleaner cleanout clear clip closer closure coat coating coil cold color colour column
  commercial compliance component composite composition compound compressor concealed concrete
  condensate condenser conductor conduit configuration connection connector construction contactor contract
  continuous control controller coping copper cord core corner countertop coupling cover covering
  curb curing curtain curtainwall cylinder cylindrical damper dampproofing data date deadbolt deadlock deck
  decorative density depth description design detector device diameter diffuser dimension disconnect
  dispenser distribution domestic door double drain drainage drawer drywall duct ductile ductwork duty
  edge eggshell elastomer elastomeric electric electrical electrified electromagnetic electronic
  elevator emergency enamel enclosure end entrance epoxy equipment escutcheon ethernet european fahrenheit celsius phillips allen torx shore brinell btu btuh touchpad windborne exhaust exit
  expansion exposed exterior extruded extrusion fabric fabrication face facing factory fan fascia
  fastener faucet feature felt ferrous fiber fiberboard fiberglass filler film filter finish fire
  fireproofing firestop firestopping first fitting fixture flange flashing flat flexible floor
  flooring fluid fluorocarbon fluoropolymer flush foam form frame framing function fuse fusible
  galvanized galvannealed gas gasket gasketing gate gauge gage general generator geotextile glass
  glazed glazing gloss grade grating gray grille grommet ground grounding grout guard gutter gypsum
  handle handrail hanger hardboard hardener hardware hatch head heat heater heating heavy height high
  hinge holder hollow hook horizontal hose hot housing hydrant hydraulic hydronic identification
  impact indoor inlet installation insulated insulating insulation interior intermediate intumescent
  iron isolation isolator jack jacket jamb joint key keying keypad kick kickplate kit label laminate
  laminated lamp latch latchbolt latchset latex lavatory length lever light lighting liner lining
  liquid load location lock locker lockset louver louvre low lumber luminaire magnetic masonry mastic
  mat material maximum mechanical medium melamine membrane mesh metal metallic meter mineral minimum
  mirror modular module molding monitor mortar mortise motor mounted mounting mullion name neoprene
  nitrile nominal nonmetallic nonshrink nylon opening operation operator option outdoor outlet
  overhead pad paint panel panelboard panic particleboard partition pattern paver paving penetration
  performance phenolic pipe piping pivot plaster plastic plate plug plumbing plywood polycarbonate
  polyester polyethylene polyisobutylene polyisocyanurate polymer polyolefin polypropylene polystyrene
  polysulfide polyurethane polyvinyl porcelain portland post powder power precast prefinished
  preformed pressure preventer prior prime primer product profile property protection protective pull pump
  push qualification quality quantity raceway rack rail railing rated rating reader receptacle
  recessed refrigerant register reglet regulator reinforced reinforcement reinforcing relay relief
  report requirement resilient resin resistance resistant resistive retardant retarder rigid rod roof roofing
  rooftop rubber safety sample satin screen screw seal sealant sealer sealing seam seat second
  security seismic semi semigloss sensor service set shade shape sheathing sheen sheet shelf shield
  shingle shop shower siding sign silencer silicone sill single sink size skylight sleeve slide
  sliding smoke solid sound source spacer specialty speed spray spring sprinkler stain stainless stair
  standard starter station steel stone stop storefront strainer strap strength strike strip
  structural stud substrate support surface suspension sweep switch switchboard switchgear system
  tank tape temperature tempered terminal termination terrazzo test texture thermal thermometer
  thermoplastic thermostat thickness third threshold tile toilet tolerance topcoat track transformer
  transition trap tray tread treatment trim tube tubing undercoater underlayment unit urethane urinal vacuum valve
  vapor varnish veneer vent vertical vibration vinyl voltage volume wainscot wall wallboard warranty
  washer water waterproof waterproofing waterstop weather weatherproof weatherstrip weatherstripping
  weight welded wheel white width window wire wireway wiring wood wool work zinc
  bacnet blue brown buna buna-n category green hylar hypalon kynar level modbus monel one two three orange red
  teflon title viton yellow`);
