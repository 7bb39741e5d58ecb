import { wordSet } from './pattern';

// Words that say where a name starts and ends, in lower case. None of them is a maker.

export const LEGAL_SUFFIXES = wordSet(`
  ag bv co companies company corp corporation gmbh inc incorporated kg l.l.c l.p limited llc llp
  lp ltd ltee ltée plc s.a s.p.a ulc`);

/** Ordinary words that make a name of the words before them: "Summit Industries". */
export const FIRM_WORDS = wordSet(`
  associates bros brothers enterprises industries mfg sons studios technologies worldwide`);

/** Common in firms' names, but also in descriptions: "Summit Systems", "Roofing Systems". */
export const COMPANY_WORDS = wordSet(`
  america americas canada group international intl laboratories labs manufacturing mills
  products solutions systems technology u.s.a usa works`);

/** No English word list has them, but unrelated firms share them as a first word. */
export const REGIONS = wordSet('american atlantic canadian');

export const ABBREVIATIONS = wordSet(`
  approx assoc bldg bros cat co corp dist div dr elec ft ga inc ind intl ltd mfg mfr mfrs mr mt
  no nos prod sec spec st`);

/** Never part of a name, even in capitals or at the start of a sentence. */
export const STOP_WORDS = wordSet(`
  about above accept acceptable accepted add added additional after all allow allowed also
  alternate alternative an and another answer any apply approval approvals approve approved are
  as at available based basis be before below both but by can catalog catalogue change
  comparable comply complying confirm confirmed conform conforming contact coordinate could
  delete denied div division do does each either ensure equal equals equivalent except fabricate
  fax fig figure following for from furnish furnished has have how if in include includes
  including indicated insert install installed into is it item its listed locate made match may
  model models must no none nos not note number obtain of on only or other others otherwise our
  p.o part per phone please preapproved provide provided question refer rejected remove replace
  require required requires response revise same scheduled see selected series shall should
  shown similar specified status style subject submit substitute substitutes substitution
  substitutions such tel than that the their there these this those to type types under unless
  use used using verify was we web website what when where which who why will with within
  without would yes you your`);

/** Hyphens make one word of a phrase, and no name of it: "Basis-of-Design", "Owner-Approved". */
export const STOP_COMPOUND =
  /^(?:bas[ei]s-of|made-in|(?:sole|single)-source|or-equal)|-(?:approved|accepted|specified|furnished|selected|provided)$/;

/** Before a colon, a phrase that ends in one of these says what follows: "Proprietary Product". */
export const LABEL_NOUNS = wordSet(`
  compatibility criteria item limitation limitations material option product requirement
  requirements responsibility selection source substitution system`);

/** Those who write standards and test to them, and the trade's initials. */
export const INITIALISMS = wordSet(`
  aa aabc aama aashto aatcc abaa abma abs ac acgih aci acpa acr ada adaag afpa aga agma aha aham
  ahj ahri aia aime aisc aisi aitc alsc amca anab ansi apa api apwa ari arl arma asa asce ashrae
  asj asla asme aspa aspe asse astm awci awfs awg awi awmac awpa aws awwa bas bhma bia bicsi
  bifma bms boca caltrans carb cbc cda cec cfci cfm cfr cgsb chps cisc cisca cispi clfmi cmaa
  cmu cpa cpsc cpvc crca cri crrc crsi csa csi cssb cssbi cti cul cwp dasma dc ddc dft dhi dipra
  dn doc dot dwv eemac eia eifs eima ejma emt en epa epdm eps esr etl faa fcc fda fema fgia fhwa
  fkm fm fmg frp fs fsc fsk fsma ga gana gfci gfi hdpe hi hmma hpd hpva hud hvac iapmo ibc icbo
  icc iccb icea icpi icri iec ieee ies iesna igcc igma imc ip ipcea ips isa isea iso issfa its
  lan lcd led leed lpi mbma mdf mfma mia mil mpi mss naamm nace naima nbc nbr ncma nebb nec neca
  nelma nema neta nfpa nfrc nhla nic nicet niosh nist nlga nofma nomma npca nps npt nrca nrmca
  nrtl nsf ntma nwfa nwwda od oem ofci ofoi opss osb osha pca pci pdf pdi pei pex poe ptfe pvc
  pvdf pwm rcsc rfci rfi rma rmc rohs sae sbcci sbr scaqmd scs scte sdi sdr sefa sfia sgcc sji
  smacna spib spri ss ssma sspc stc swp swri tabb tas tbd tca tcna tefc thhn thwn tia tms tpo
  ttmac ubc ufas ufc ufgs ul ulc ups usb uscg usda usgbc uv vac vdc vfd voc wclib wdma wh whi wi
  wic wog wri wwpa xhhw xps`);

/** A name that holds one of these is a body, a party, a place or a document, and not a maker. */
export const NOT_MAKERS = wordSet(`
  act addenda addendum administration agency appendix architect architects article association
  authority avenue bidder bidders blvd boulevard brand bureau code codes commission committee
  completion conditions conservancy consultant consultants contractor contractors council county
  department district documents drawing drawings engineer engineers government hersey installer
  installers institute intertek manual manufacturer manufacturers mutual owner paragraph project
  road schedule school section sections society specification specifications street
  subcontractor suite supplier suppliers underwriter underwriters university vendor`);

/** No name starts with a roads department, a grass, a question's number or a column's heading. */
export const NEVER_FIRST = /^(?:\w{1,3}DOT|\w+grass|[AQR]\d|Mf[gr])$/;

/** A name that ends in one of these is a kind of wood or seed. */
export const SPECIES = wordSet(`
  ash birch cedar cherry fescue fir hem-fir hemlock larch mahogany maple oak pine poplar redwood
  spruce walnut`);

export const STATES = wordSet(`
  ab ak al ar az bc ca co ct dc de fl ga hi ia id il in ks ky la ma mb md me mi mn mo ms mt nb
  nc nd ne nh nj nm ns nv ny oh ok on or pa qc ri sc sd sk tn tx ut va vt wa wi wv wy alabama
  alaska alberta arizona arkansas california carolina colorado connecticut dakota delaware
  florida georgia hampshire hawaii idaho illinois indiana iowa jersey kansas kentucky louisiana
  maine maryland massachusetts michigan minnesota mississippi missouri montana nebraska nevada
  ohio oklahoma ontario oregon pennsylvania quebec tennessee texas utah vermont virginia
  washington wisconsin wyoming`);
