import { anyOf, pattern } from './pattern';

/** A row that titles an addendum. Its number may be a word or a letter. */
export const ADDENDUM_TITLE = pattern`(?:^|\t| [-–—] )(?:(?:bid|bidding|pre-bid|project|contract|re:|subject:) )?addend(?:um|a)\s?(?:no\b\.?|number|num\.?)?:?\s?[#-]?\s?(\d{1,3}|[a-z]{1,9})\b(?:$|\t| ?[-–—(:,]| (?:to|for|dated?)\b)`;

export const APPROVED = anyOf(
  '(?:is|are|be|been|as) (?:hereby |now |also )?(?:an? )?(?:prior[- ]|pre-?)?(?:approved|acceptable|accepted|added|allowed|permitted)',
  '(?:prior|pre-?) ?approv(?:ed|als?)',
  '(?:approved|accepted|acceptable) (?:as|for|with|substitut\\w+|manufacturers?|products?|equals?(?=:|$))',
  '(?:product|manufacturer|substitution)s? approvals?',
  '(?<=[-–:\\t] ?)(?:approved|accepted|acceptable)(?=\\.?$)',
  '^(?:approved|accepted|acceptable|yes)',
  'no exceptions? taken',
);

const UNLESS_DENIED = '(?<!not (?:be |been )?)';
export const ADDS = anyOf(`${UNLESS_DENIED}(?:add(?:ed)?|insert)`);
export const REMOVES = anyOf(`${UNLESS_DENIED}(?:deleted?|removed?|omit(?:ted)?|strike)`);
/** Before the name that goes, and before the one that comes. */
export const REPLACES = anyOf('replace', 'change');
/** Before the maker that another is measured against, whose own standing stays as it was. */
export const COMPARED_WITH =
  /\b(?:in lieu of|instead of|(?:equal|equivalent|alternate) to|substitut\w+ for) (?:the )?(?:specified )?["“]?$/i;
export const ANSWERS_NO = /^no\b(?! exception)/i;

/** Without one of these, "add" and "approved" are about something else. */
export const ABOUT_MAKERS = anyOf(
  'manufact\\w+',
  'mfr?s?',
  'substitut\\w+',
  'equals?',
  'equivalents?',
  'suppliers?',
  'vendors?',
  'products?',
  'approvals?',
  'alternate to',
);

export const ABOUT_OTHER_FIRMS = anyOf(
  'installers?',
  'applicators?',
  'erectors?',
  'integrators?',
  '(?:approved|acceptable|qualified) (?:sub)?(?:contractors?|bidders?)',
  'plan ?holders? list',
);

export const QUESTION = /^(?:q(?:uestion)?|rfi|request)\b ?#?\d*[.:)]|\?/i;
export const ANSWER = /^(?:[AR] ?(?:\d{1,3}[.:)]|:)|(?:answer|response|reply) ?#?\d{0,3}[.:)])\s*/i;
