import { REFUSED } from './manufacturers';
import { anyOf, pattern } from './pattern';

/** A row that titles an addendum. Its number may be a word or a letter. */
export const ADDENDUM_TITLE = pattern`(?:^|\t| [-–—] )(?:(?:bid|bidding|pre-bid|project|contract|re:|subject:) )?addend(?:um|a)\s?(?:no\b\.?|number|num\.?)?:?\s?[#-]?\s?(\d{1,3}|[a-z]{1,9})\b(?:$|\t| ?[-–—(:,]| (?:to|for|dated?)\b)`;

/** Some offices number an addendum as a document of Division 00. */
export const ADDENDUM_SECTION = /^009\S* .*addend/i;

export const APPROVED = anyOf(
  '(?:is|are|be|been|as) (?:hereby |now |also )?(?:an? )?(?:prior[- ]|pre-?)?(?:approved|acceptable|accepted|added|allowed|permitted)',
  '(?:prior|pre-?) ?approv(?:ed|als?)',
  '(?:approved|accepted|acceptable) (?:as|for|with|substitut\\w+|manufacturers?|products?|equals?(?=:|$))',
  '(?:product|manufacturer|substitution)s? approvals?',
  '(?<=[-–:\\t] ?)(?:approved|accepted|acceptable)(?=\\.?$)',
  '^(?:approved|accepted|acceptable|yes|confirmed)',
  'no exceptions? taken',
  '(?:is|are|be) considered (?:as )?(?:an? )?(?:approved|acceptable|equal)',
);

const UNLESS_DENIED = '(?<!not (?:be |been )?)';
export const ADDS = anyOf(`${UNLESS_DENIED}(?:add(?:ed)?|insert)`, '(?<=and )substitute');
export const REMOVES = anyOf(`${UNLESS_DENIED}(?:deleted?|removed?|omit(?:ted)?|strike)`);
/** After a deletion, these bring in new text: "Delete paragraph B and replace with". */
export const REWRITES = anyOf(
  'replace(?: it| them)? with',
  'to read',
  'and (?:provide|furnish|use)',
);
/** A refusal of everyone else, which is none of the maker named beside it. */
export const OTHERS_REFUSED = pattern`(?:^|[.;,] )(?:(?:substitutions|alternates)(?! by | from )|(?:all )?others?|\w+ (?:not (?:listed|named)|other than))\b[^.;:]{0,50}${REFUSED}(?!:|$)`;
/** Before the name that goes, and before the one that comes. */
export const REPLACES = anyOf('replace', 'change');
/** What stands before a name that is the object of a ruling, and around one that is its subject. */
export const ORDER = pattern`(?:${ADDS}|${REMOVES}|${REPLACES}):? (?:the |manufacturer )?["“]?(?:\w{1,2}\. )?$`;
export const BEFORE_SUBJECT =
  /(?:[,:(–\t-]|\b(?:and|or|by|from|with|to|is|would|will|can|accept|approve|allow|use|that|confirm|include)) ?(?:["“](?:\w{1,2}\. )?)?$/i;
export const PREDICATE = /^[^.;]{0,60}? (?:is|are|has been|have been|will be|shall be)\b/;

/** These make a maker of any name: "Summit is an approved equal", "the request by Summit". */
export const RULING_FOLLOWS =
  /^(?: [a-z]+){0,6}? (?:(?:approved|acceptable|accepted)(?: [a-z]+){0,3} (?:manufacturer|equal|substitut)|is not approved)/;
export const REQUEST_BY = /\brequest (?:submitted )?(?:by|from) $/i;
export const LISTS_RULINGS = anyOf(
  'following[^.:]{0,60}(?:approved|accepted|acceptable)',
  '^(?:\\w+ )?(?:prior|product|manufacturer) approvals',
);

/** Before the maker that another is measured against, whose own standing stays as it was. */
export const COMPARED_WITH =
  /\b(?:in lieu of|instead of|(?:equal|equivalent|alternate) to|substitut\w+ for) (?:the )?(?:specified )?["“]?$/i;
export const ANSWERS_NO = /^no\b(?! exception)/i;
export const ASSENTS = /^(?:yes|confirmed|correct)\b/i;
/** "Please confirm that Acme is not acceptable", where a yes refuses. */
export const CONFIRMS_REFUSAL = pattern`\b(?:confirm|correct|true)\b[^.?]{0,100}${REFUSED}`;

/** Without one of these, "add" and "approved" are about something else. */
export const ABOUT_MAKERS = anyOf(
  'manufact\\w+',
  'mfr?s?',
  'makers?',
  'substitut\\w+',
  'equals?',
  'equivalents?',
  'suppliers?',
  'vendors?',
  'products?',
  'approvals?',
  'alternate to',
  'the list',
  'request (?:by|from)',
);

/** "Delete Quick Ship" removes a maker only where makers are the subject. */
export const ABOUT_THEIR_LIST = /manufact|\bmfr|the list|approv|accept|equal|substit/i;

export const ABOUT_OTHER_FIRMS = anyOf(
  'installers?',
  'applicators?',
  'erectors?',
  'integrators?',
  '(?:approved|acceptable|qualified) (?:sub)?(?:contractors?|bidders?)',
  'plan ?holders? list',
);

export const QUESTION = /^(?:q(?:uestion)?|rfi|(?:substitution )?request) ?#?\d*[.:)]|\?/i;
/** Without one of these, a question's "Yes" approves nobody. */
export const ASKS_LEAVE = anyOf(
  '(?:accept|approv|allow|permi|consider|substitut|equal|equivalent|alternat)\\w*',
  '(?:can|may|could) [^?]{0,60}(?:used?|offer(?:ed)?|bid|quoted?|provided?|added)',
);
/** A question may recall who is specified, and its answer is not about them. */
export const RECALLS_SPECIFIED =
  /\bthe only\b|\b(?:specifie[sd]|basis[- ]of[- ]design|lists|calls for)\b[^?]*$/i;
export const ANSWER = /^(?:[AR] ?(?:\d{1,3}[.:)]|:)|(?:answer|response|reply) ?#?\d{0,3}[.:)])\s*/i;
