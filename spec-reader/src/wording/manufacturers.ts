import { anyOf, pattern } from './pattern';
import { SECTION_NUMBER } from './sections';

const MAKER = anyOf(
  "manufact\\w{0,6}(?:ers?|ures?)(?![’'])",
  'm(?:an)?f[rg]r?s?',
  'makers?',
  'makes?(?=:|$| and model)',
  'brands?',
  'suppliers?',
  'vendors?',
  'fabricators?',
  'producers?',
);
const ACCEPTABLE = anyOf(
  'acceptable',
  'accepted',
  '(?:pre-?|prior[- ])?approved',
  'proprietary',
  'sole[- ]source',
  'available',
  'alternate',
  'other',
  'scheduled',
  'specified',
  'equivalent',
  'comparable',
  'listed',
  'recommended',
  'preferred',
  'proposed',
  'requested',
);

export const BASIS_OF_DESIGN = anyOf(
  'basis design',
  'bas[ei]s[- ](?:of|for)[- ](?:the )?(?:design|specifications?|bid)',
  'design[- ](?:basis|base|standard|make)',
  'b\\.?o\\.?d\\.?(?=[:) ])',
  'standards? of (?:quality|design|comparison|acceptance)',
  'quality standard(?=:)',
  '(?:scheduled|specified|base|base bid) (?:manufacturers?|products?)(?= and|:|$)',
  '(?:specifications?|design|drawings|documents|details|section|products?|systems?|numbers|selections?)\\b[^.;:]{0,50}\\b(?:based (?:up)?on|designed around)',
  '(?<=\\(|^)based on',
  '(?:drawings|plans) (?:were|are|have been) (?:prepared|designed) (?:using|with|for)',
  '(?:numbers|designations)\\b[^.;:]{0,40}\\b(?:refer to|are those of|are taken from)',
  'designed around',
);

/** After one of these, the names that follow are alternatives to the basis of design. */
export const ALTERNATIVES = anyOf(
  'or (?:an? |other |[a-z]{3,10}[- ]){0,2}(?:comparable|equal|equivalent|similar|accepted|approved)',
  '(?:comparable|equal|equivalent|similar) (?:products?|systems?|units?|by|from)',
  '(?:other|acceptable|approved|alternate) (?:\\w+ )?(?:manufacturers?|products?|substitutes?|equals?)',
  'one of the following',
);

const MAKERS_FOR = pattern`(?:[\w/&-]{1,20},? ){0,6}${MAKER}(?:\(s\))?(?:(?: and | & | ?/ ?|, )(?:products?|models?|types?|series|materials?|systems?))?(?:(?: for| of| ?[-–,(]) ?[\w ,/&()-]{1,50})?`;
const LEGEND = /(?:hardware )?manufacturers?['’]?s? (?:list|legend|abbreviations?|codes?|key|used)/;
const ACCEPTABLE_THINGS = pattern`(?:${ACCEPTABLE} ){1,2}(?:products?|materials?|systems?|equals?|substitutes?|substitutions?|sources?|alternates?|models?)(?: and ${MAKER})?`;

/** A heading or a label that announces makers: "Acceptable Manufacturers", "Products:". */
export const MAKERS_LABEL = pattern`^(?:${MAKERS_FOR}|${LEGEND}|${ACCEPTABLE_THINGS}|equals|equivalents|acceptable|source|products?(?:\(s\))?|(?:[\w-]{1,20} ){0,3}${BASIS_OF_DESIGN}[\w ,/&()–-]{0,40})$`;

/** A sentence that ends by announcing makers: "provide products by one of the following:". */
export const MAKERS_FOLLOW = anyOf(
  '(?:by|from|of) (?:one|any)(?: one)? of the (?:following|manufacturers)',
  '(?:products?|manufactured|made|equals?|equivalents?) (?:by|from|of)(?: the following|:)',
  'following (?:[a-z-]+ ){0,2}(?:manufacturers?|companies|suppliers|vendors|brands|firms)',
  '(?:manufacturers|products) (?:offering|(?:that|which) (?:may be|will be (?:considered|accept\\w+)))',
  '(?:acceptable|approved|available) manufacturers? (?:are|is|include|shall be)',
  'manufacturers? (?:shall|must) be(?=:| one of| as follows)',
  'other acceptable [-–] [^.:]{1,60} manufacturers(?=:)',
  'subject to compliance with[\\w ]{0,30}requirements',
);

/** What follows may be makers, or may be certificates or materials. */
export const SOMETHING_FOLLOWS = anyOf(
  '(?:provide|furnish|use|one of)\\b[^.]{0,60}the following',
  'or (?:approved )?equal',
);

/** A list under one of these is about the maker, or about other firms. */
export const NOT_A_LIST_OF_MAKERS = anyOf(
  'qualifications?',
  'warrant(?:y|ies)',
  'submit(?:tals?)?',
  'certif\\w+',
  'instructions',
  'installers?',
  'applicators?',
  'references?',
  'definitions?',
  'related (?:work|sections|documents|requirements)',
  '(?:testing|balanc\\w+|TAB) (?:agenc\\w+|firms?|compan\\w+|contractors?|laborator\\w+)',
  '(?:acceptable|approved) (?:sub)?contractors',
  'representatives?',
  '^contact$',
);

/** A heading that does not say what a maker is named for. */
export const EMPTY_HEADING = pattern`^(?:(?:${ACCEPTABLE} ){0,2}(?:${MAKER}|products?|materials?|manufactured(?: units)?|general|description|colou?r|finish|type|model|system|equals?|acceptable|substitut\w+|answer|response|notes?|specifications?|${LEGEND}|${BASIS_OF_DESIGN})(?: and | & |/| |$)){1,3}$`;

/** Nor does an addendum's own: "Bidders' Questions", "Product Approvals", "Add the following". */
export const ADDENDUM_HEADING =
  /\b(?:(?:question|answer|approval|clarification|request|substitution)s?$|following|as follows)/i;

/** The part of a heading that only says where: "Section 08 41 13, Article 2.2". */
export const REFERENCE = pattern`(?:\b(?:item|article|(?:sub)?paragraph|page) [\dA-Z][\w.]{0,8}(?<!\w{3})|(?:\b(?:spec\w* )?section )?${SECTION_NUMBER}|\b\d\.\d+ ?\.?[A-Z]\b)[-–—,: ]*`;

export const MAKER_COLUMN = pattern`^(?:${ACCEPTABLE} )?(?:${MAKER}|sub(?:stitut(?:e|ion))?s?|(?<= )(?:equal|alternate)s?|${BASIS_OF_DESIGN})\.?(?:\(s\))?(?:(?: and | & | ?/ ?| )(?:products?|models?|name|no\.?))?:?$`;

/** Beside a column of makers, one that is headed so holds others. */
export const ALTERNATIVES_COLUMN = pattern`^(?:acceptable|approved|alternates?|equals?|others?):?$`;

export const REFUSED = anyOf(
  '(?:not|cannot|no longer)(?: be| been)?(?: an?)? (?:acceptable|accepted|approved|allowed|permitted|considered|added)',
  'unacceptable',
  'disapproved',
  'rejected',
  'denied',
  'prohibited',
);

export const PARENT_COMPANY = pattern`^(?:(?:an? )?(?:wholly[- ]owned )?(?:div(?:ision|\.)?|subsidiary|brand|unit|part|member|business|company) of|an? [^;,]{1,40}\b(?:company|co\b|brand|business|group|division|subsidiary)|formerly|now|dba|d/b/a)`;

export const CONTACT_DETAILS =
  /\(?\b\d{3}\)?[-. ] ?\d{3}[-. ]\d{4}|\bwww\.|https?:|\w\.(?:com|net|ca)\b|\bP\.? ?O\.? Box|\b(?:tel|phone|fax|web|which is located|located at)\b/i;

/** What may stand between the start of an entry and its name. */
export const PREAMBLE =
  /^\s*(?:subject to [^,]{1,60}, )?(?:(?:provide|furnish|use) )?(?:(?:products?|equipment|units?) (?:of|by|from) )?(?:the |or |["“(*])?$/i;

/** After a product's name: "Sureseal 20 by Acme", "Sureseal, grey, as manufactured by Acme". */
export const MAKER_FOLLOWS =
  /^(?:(?:(?!\b(?:or|OR)\b)[^,;.]|(?<=No|\d)\.(?= ?\d)){0,50}|(?:(?!\b(?:or|OR)\b|\. )[^;]){0,80}(?:manufactured|MANUFACTURED)) ?\b[Bb][Yy] (?:[Tt]he )?\d?[A-Z]/;

/** Before the name of a standard or of its author. */
export const CITES_STANDARD =
  /\b(?:compl\w+ with|accordance with|conform\w* to|according to|requirements of) (?:(?!\b(?:by|equal|provide|of)\b)[^.;:])*$/i;

/** What a product has, whose value may look like a name: "Color: Harbor Mist 204". */
export const PROPERTY = anyOf(
  '(?:colou?r|pattern|style|collection|texture|model|product|type|material|location|size|rating)s?',
  'finish(?:es)?',
  'species',
  'series',
  'hardness',
  'resistance',
  '(?:protocol|interface|input|output|communication)s?',
);

/** Before the name of a colour, which is often as odd as a maker's. */
export const COLOUR_LABEL = /\b(?:colou?r(?:way)?|pattern|collection)s?:\s$/i;

/** Under a named maker, what follows one of these labels is not another. */
export const PROPERTY_LABEL =
  /^(?:products?|model|series|style|pattern|collection|colou?r|finish|type)$/i;

/** Just after a name: "Acme (basis of design)", "Acme is the basis of design". */
export const BASIS_OF_DESIGN_AFTER = pattern`^[^.()]{0,70}?(?:[(,;:–-] ?|\b(?:is|are|as|establish(?:es)?|sets?) (?:used as )?(?:the |an? )?)${BASIS_OF_DESIGN}(?!:)`;

/** "Makers other than Acme are not acceptable" does not refuse Acme. */
export const EXCEPTED = anyOf('other than', 'except');

export const REFUSED_AFTER = pattern`^(?: [\w-]{1,20}){0,3}?(?: (?:is|are|will|shall|has|have)| ?[-–:(]| (?=cannot)) ?${REFUSED}`;
export const REFUSED_BEFORE = pattern`^(?:[\w ]{0,60} )?${REFUSED}(?: manufacturers?| products?)?:|^do not (?:use|provide|specify) $`;
