import type { Deadline, SubstitutionPolicy } from '@leads/contract/reading/reading';
import { anyOf, pattern } from './pattern';

const REQUESTS = '(?:requests? for substitut\\w+|substitut\\w+(?: requests?)?)';
const LET_IN = '(?:allowed|permitted|accepted|acceptable|considered)';
const NO_CONDITION =
  '(?![^.]{0,120}\\b(?:unless|after|before|prior to|until|when|if|without|except|that|which)\\b)';
const refusalOf = (subject: string): string =>
  `(?<=^|[.:;] )${subject}(?::| are| is| will| shall) not(?: be)? ${LET_IN}${NO_CONDITION}`;

/** Has the words of a permission in it, and so is left out when those are looked for. */
export const REFUSAL = anyOf(
  `no ${REQUESTS}(?: (?:will|shall|may) be| are| is)? ${LET_IN}${NO_CONDITION}`,
  refusalOf(`(?:${REQUESTS}|comparable products?)`),
);

/** The first row that a section matches decides: what it says outright beats what it implies. */
export const POLICIES: [SubstitutionPolicy, RegExp][] = [
  [
    'allowed',
    anyOf(
      'substitutions?(?: requests?| limitations?| procedures)?: ?(?:see|refer|under|in accordance|per|as |comply|submit|permitted|allowed|section)',
      'substitutions? (?:will|may|shall) be (?:considered|submitted|allowed|permitted|made)',
      'substitutions are (?:allowed|permitted|acceptable)',
      'requests? for (?:approval of )?substit\\w+',
      'substitution requests?',
      'requirements (?:for|regarding) substitutions',
    ),
  ],
  [
    'closed',
    anyOf(
      'substitutions?(?: limitations?)?: ?(?:not|none|no)(?! (?:later|less|fewer|more) than)',
      refusalOf(REQUESTS),
      '^no substitut\\w+(?: (?:will|shall) be| are| is)?(?: allowed| permitted| accepted| considered)?\\.?$',
      'substitutions (?:are|will|shall) not(?: be)? (?:allowed|permitted|accepted|considered)(?!.{0,80}(?:unless|after|when|if|without))',
    ),
  ],
  [
    'allowed',
    anyOf(
      'or,? (?:an? |other )?(?:[a-z/]+[- ])?(?:approved |accepted |acceptable )(?:equal|equivalent|substitut\\w+|alternat\\w+)',
      'or (?:an )?equal(?! to)',
      'or equivalent(?=[.,;)]|$| by| from| product| manufacturer)',
      '^approved (?:equal|equivalent|substitute)',
      'comparable products?',
      '(?<!\\bno\\b[^.]{0,60})(?:alternate|other) manufacturers (?:will|may) be considered',
      '(?:manufacturers|products)\\b[^.]{0,90}\\bnot limited to',
      'available manufacturers',
      'other than the approved manufacturer',
    ),
  ],
  [
    'closed',
    anyOf(
      'no substitut\\w+(?!.{0,80}(?:unless|without|after))',
      REFUSAL.source,
      'without substitution',
      'sole[- ]source',
      'no (?:equals?|alternates?) (?:allowed|accepted|permitted)',
    ),
  ],
];

/** Says what "no substitution" means where it is written, and so closes nothing itself. */
export const TERM_DISCUSSED = anyOf(
  '(?:unless|except where|except when)(?: [a-z]+){1,6} ["“\']?(?:no substitut\\w+|sole[- ]source)',
  '(?:words?|phrase|term|notation|followed by) ["“\'](?:no substitut\\w+|sole[- ]source)',
);

const NOT_PRODUCTS = '(?:securit|suret|subcontractor|personnel|superintendent|[DMW]V?BE)';

export const ABOUT_SUBSTITUTION = anyOf(
  `substit\\w+(?! (?:of )?(?:an?y? |the )?(?:listed )?${NOT_PRODUCTS})`,
  'prior approvals?',
  'pre-?approv\\w+',
  '(?:or|approved|proposed|as|an)[- "“]+equals?',
  'other than (?:the|those|that|(?:the )?ones?) (?:approved|specified|named|listed)',
  '(?:alternate|alternative|(?:an)?other|unnamed|unlisted|equivalent|equal|comparable) (?:manufacturers?|products?|materials?|equipment|systems?)',
  '(?:manufacturers?|products?) not (?:\\w+ )?(?:listed|named|specified)',
  'requests? for approval',
  '(?:manufacturers?|products?) (?:seeking|requesting|desiring|wishing) \\w*\\s?approv\\w+',
  'to be (?:approved|considered), (?:products?|manufacturers?)',
);

/** Under a Substitutions heading, a sentence need only speak of asking. */
export const ABOUT_ASKING = anyOf(
  'requests?',
  'requested',
  'submit(?:ted|tals?)?(?! (?:\\w+ ){0,2}(?:shop drawings|list|schedule))',
  'received',
  'considered',
  'applications?',
);

/** Another period, when it stands nearer to the number than a word about substitution does. */
export const ABOUT_SOMETHING_ELSE = anyOf(
  'questions?',
  'inquir\\w+',
  'interpretations?',
  'clarifications?',
  'addend(?:um|a)',
  'complete the work',
);

/** Before a period in which the architect answers, or in which an installer must qualify. */
export const ANOTHERS_DUTY = anyOf(
  '(?:architect|engineer|consultant|owner|representative) (?:will|shall) (?:notify|reply|respond|review|issue|request)',
  '(?:will|shall) be (?:posted|published|notified|announced)',
  '(?:contractor|installer|applicator)s? (?:shall|must) be [a-z-]*approved',
);

const BID = /(?:bid(?:s|ding)?|proposals?|tenders?|offers|quotations?|letting|closing)\b/;
const BEFORE =
  /(?:(?:or more|minimum),? )?(?:prior(?: to)?|before|in advance of|preceding|ahead of)/;
const AFTER = /(?:after|of|from|following)/;
const FILLER = /(?: [a-z/'’"“”-]{1,14}){0,8}? ["“]?/;

/** What follows a period, and what the period is then counted from. */
export const ANCHORS: [Deadline['anchor'], RegExp][] = [
  ['before_bid', pattern`^${BEFORE}${FILLER}${BID}`],
  [
    'before_bid',
    pattern`^${BEFORE} the (?:date|day|time)[\w ]{0,70} (?:opening|receipt) of ${BID}`,
  ],
  ['after_start', pattern`^${AFTER}${FILLER}(?:notice[- ]to[- ]proceed|commencement|start of|NTP)`],
  ['after_award', pattern`^${AFTER}${FILLER}(?:award|agreement|contract|execution|signing)`],
  [
    'before_work',
    pattern`^${BEFORE}${FILLER}(?:install|start|commenc|purchas|order|fabricat|preparation|work|time required|submittal)`,
  ],
];

/** Before the period or the day from which requests may be made. */
export const OPENS =
  /\b(?:not? (?:earlier|sooner|more) than|(?<!\b(?:not?|none)\b.{0,80})(?:accepted|considered) after) $/i;

export const WEEKENDS_LEFT_OUT = anyOf(
  '(?:excluding|exclusive of|not (?:counting|including)) (?:weekends|saturdays)',
);

const DAY_AND_HOUR =
  /(?:[\W\d]|(?:on|at|the|[ap]\.?m|noon|local|time|[a-z]{3,6}day|[a-z]{1,2}t)(?![a-z]))*/;
/** Between a date and the one that replaces it. Struck-out text may leave nothing but a space. */
export const REPLACED_BY = pattern`^\W*$|\b(?:(?<!prior )to(?: read| be)?|(?:postponed|extended|delayed) until|now(?: due)?)\b${DAY_AND_HOUR}$`;

export const DUE = anyOf(
  'by',
  'until',
  'before',
  'later than',
  'due',
  'deadline',
  'last day',
  'cut-?off',
  'after',
);

/** Words before the date on which bids are due. */
export const BIDS_DUE = anyOf(
  '(?<!pre-?|pre )(?:bids?|proposals?|tenders?) (?:due |opening |closing |submission |receipt )?(?:date|deadline)',
  '(?<!pre-?|pre )(?:bids?|proposals?|tenders?) (?:opening|closing|(?:are |is |will be )?(?:now )?due)',
  '(?:bids|proposals|tenders)\\b[^.]{0,160}\\b(?:will|shall|must) be (?:received|accepted|opened|submitted)',
  'receive (?:sealed )?(?:bids|proposals|tenders)',
  '(?:date|time) for (?:the )?receipt of (?:bids|proposals)',
  '^(?:due|closing) date',
);

/** Between those words and a date, these make it the date of something else. */
export const OTHER_OCCASION = anyOf(
  'pre-? ?bid',
  'questions?',
  'substit\\w+',
  'dated',
  'issued?',
  'site visit',
  'walk-?through',
  'conference(?! room)',
  'completion',
);
