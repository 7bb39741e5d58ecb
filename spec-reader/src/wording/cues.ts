import { BASIS_OF_DESIGN, BASIS_OF_DESIGN_AFTER, PROPERTY, REFUSED_AFTER } from './manufacturers';
import { pattern } from './pattern';

/** How much a name looks like a maker's: "Standard Pipe", "Summit", "Red Summit", "Zorvex". */
export type Evidence = 'possible' | 'plausible' | 'titled' | 'distinctive';

/** A way in which running text names a maker. */
export interface Cue {
  /** What ends just before the name, and what starts just after it. */
  before?: RegExp;
  after?: RegExp;
  needs: Evidence;
  /** It is too weak for Part 1, Division 01 and addenda, which name people, places and books. */
  amongProducts?: true;
}

const THE = /(?:the |either )?$/;
/** The colon after what is specified, and not after one of its properties. */
const ITEM_LABEL = pattern`(?<!${PROPERTY}): $`;
const PROVIDE = /\b(?:provide|furnish|install|use|be)(?: an?)? $/i;
const EQUAL_TO = /\b(?:equal|equivalent|similar|comparable)(?: to|:) (?:the |an? |that of )?$/i;

const OR_EQUAL = pattern`^[^.;]{0,70}(?:\.[^ ;][^.;]{0,30})?[.,;]? ?\(?\bor,? (?:an? |other |[a-z'’/]{3,12}[- ]){0,3}(?:equal|equivalent|substitut|comparable|alternat)`;
const MODEL_WORD =
  /^[®™]?(?: \(\w{2,4}\))?,? ?(?:model|p\/n|series|cat(?:alog|\.)|fig(?:ure|\.)|part n|no\.|#|(?:style|type) \S*\d)/i;
/** A number that is not a measure, or a code such as "CFL-PL". */
const MODEL_NUMBER =
  /^[®™]?(?:[:;,]| [-–])? (?:[A-Z][\w-]* ){0,3}(?:[A-Z]{2,}-[A-Z]|[A-Z#-]{0,6}\d(?!\d\d[-.]\d{3}[-.]\d{4}|[\d.,/-]* ?(?:psi|pounds|percent|%|deg|inch|in\b|mm|mils?\b|lbs?\b|feet|ft|ga(?:uge)?\b|volts?|(?<! )["”])))/;
/** One that is surely no size, rating or grade: "I-25", "9500SS", "No. 1630". */
const CATALOGUE_NUMBER =
  /^[®™]? (?:(?!(?:R[GJS]|US|IP)-?\d|[A-Z]\d\d\b|[A-Z]\d+\.\d)[A-Z]{1,5}-?\d\d|[A-Z]{2,}-[A-Z]{2}|\d{3,}-?(?!V[AD]|BASE|[KCGPRB][A-Z]{2}\b)[A-Z]{2}|(?:#|No\. )\d{3})/;
const ADDRESS =
  /^,? \(?www\.|^, (?:\d{2,5} (?:[NSEW]\.? )?[A-Z][a-z]+ [A-Z]|(?:[A-Z][a-z.]+ ?){1,3}, [A-Z]{2}\b(?![-\d]))/;
const QUOTED = /^[®™]?[,;:]? ?["“]\w/;

/** After a name that follows another in a series, any of these shows that it is a maker too. */
export const PRODUCT_FOLLOWS = [MODEL_WORD, MODEL_NUMBER, QUOTED];

/** What parts one name from the next, after the first one's product: "Acme 12, Zenith 9 or Orbit". */
export const NEXT_IN_SERIES = pattern`(?:[,;/]|\bor|\band) ?(?:(?:approved )?(?:equal|equivalent) )?(?:by |from )?${THE}`;

const PRODUCT =
  /[®™]?(?: (?:model|series|no\.|fig\.|#?[a-z./-]{0,12}\d[\w./+-]{0,20}|["“][^"“”]{1,30}["”])){0,4}/i;
const IS_ACCEPTED =
  /(?: [a-z]+){0,4}? (?:(?:is|are|will be|shall be)(?: also)?(?: an?| the only)? (?:acceptable|approved|authorized|considered|equal)|may be (?:used|substituted))/;

/** Around and between the names of a choice: "Rotors: Summit 12, Zorvex or Orbit." */
export const CHOICE_STARTS = pattern`^$|[.;] $| [-–] $|${ITEM_LABEL}|${PROVIDE}|\b(?:by|with|such as) $`;
export const CHOICE_LINK = pattern`^${PRODUCT}(?:[,;] |[,;]? (?:or|and) )$`;
export const CHOICE_ENDS = pattern`^${PRODUCT}(?:[.;]|$|,? or |${IS_ACCEPTED})`;

export const CUES: Cue[] = [
  // as manufactured by Summit; or equal by Summit
  {
    before: pattern`\b(?:manufactured|mfd\.?|mfg\.?|as made|produced|marketed)(?: and \w+)? by:? ${THE}`,
    needs: 'possible',
  },
  { before: pattern`\b(?:equal|equivalent) by:? ${THE}`, needs: 'possible' },
  {
    before: pattern`\b(?:(?:equal|equivalent|comparable)(?: \w+s)?|products?|units|hardware) (?:by|from):? ${THE}`,
    needs: 'plausible',
  },
  // Sureseal 20 by Summit
  {
    before: /(?:[\d"”®™]|[A-Z]{2}|\b[A-Z][\w-]*(?<!ed|ing|ion)) by (?:[Tt]he )?$/,
    after: /^(?!:)/,
    needs: 'plausible',
    amongProducts: true,
  },
  // "Sureseal" (Summit); (Summit) "Sureseal"
  {
    before: /(?:["”]|^["“][^"”]*) ?\( ?$/,
    after: /^(?:(?<!\b[A-Z]{2,4})|,[^()]{1,30})\)/,
    needs: 'plausible',
    amongProducts: true,
  },
  { before: /^\( ?$|: \($/, after: /^\) ["“]/, needs: 'plausible', amongProducts: true },
  // Summit "Sureseal"; shall be Summit Model 12; equal to Summit 12
  {
    before: /^$/,
    after: /^ ["“][^"“”]{1,40}["”](?: [A-Z\d][\w-]*){0,4}\.?$/,
    needs: 'plausible',
    amongProducts: true,
  },
  {
    before: /(?:\b[Pp]rovide|\bbe|\bto|:) $/,
    after: /^,? (?:[Mm]odel|[Ss]eries|Cat\.|Fig\.|#) ?["“]?(?:No\. )?[A-Z-]*\d/,
    needs: 'plausible',
    amongProducts: true,
  },
  {
    before: pattern`${ITEM_LABEL}|${PROVIDE}`,
    after: CATALOGUE_NUMBER,
    needs: 'plausible',
    amongProducts: true,
  },
  {
    before: /\b(?:equal|equivalent|similar) to $/,
    after: MODEL_NUMBER,
    needs: 'plausible',
    amongProducts: true,
  },
  {
    before: /\b(?:[Pp]rovide|be)(?: an?)? $/,
    after: pattern`(?=${MODEL_NUMBER}|${QUOTED}|,? or )${OR_EQUAL}`,
    needs: 'plausible',
    amongProducts: true,
  },
  {
    after: new RegExp(`${CATALOGUE_NUMBER.source}\\S*,? or (?:approved )?equ`),
    needs: 'plausible',
    amongProducts: true,
  },
  {
    after: /^ ["“][^"“”]{1,30}["”](?: [a-z-]+){0,4},? or (?:approved )?equ/,
    needs: 'plausible',
    amongProducts: true,
  },
  { before: /\bbe equal to $/, after: /^\.?$/, needs: 'plausible', amongProducts: true },
  // shall be Summit, Pioneer or Orbit; Provide Zorvex connectors
  {
    before: PROVIDE,
    after: /^(?:, [A-Z][\w&-]+(?: [A-Z&][\w-]*){0,2}){1,6},? or [A-Z][a-z]/,
    needs: 'plausible',
    amongProducts: true,
  },
  { before: PROVIDE, needs: 'distinctive', amongProducts: true },
  // Grout: Red Summit or equal; from Red Summit, Dayton, OH
  {
    before: ITEM_LABEL,
    after: pattern`^(?=,? or )${OR_EQUAL}`,
    needs: 'titled',
    amongProducts: true,
  },
  {
    before: /\b(?:by|from|of) $|["”],? $/,
    after: ADDRESS,
    needs: 'plausible',
    amongProducts: true,
  },
  {
    before: pattern`\b(?:products? of|available (?:from|through)|(?:made|distributed) by|equal to) $`,
    needs: 'titled',
    amongProducts: true,
  },
  // Sheathing: Zorvex Toughboard
  { before: ITEM_LABEL, after: /^[®™]?,? [A-Z]/, needs: 'distinctive', amongProducts: true },
  // a product of Zorvex; Sureseal by Zorvex
  {
    before: pattern`\b(?:products? of|those of|(?:available|obtained) (?:from|through)) ${THE}`,
    needs: 'distinctive',
  },
  {
    before: pattern`\b(?:made|supplied|furnished|fabricated|distributed|licensed|provided|offered) by ${THE}`,
    needs: 'distinctive',
    amongProducts: true,
  },
  {
    before: pattern`(?<![a-z]ed|\bdrawn|\bshown|\bwritten),? (?:by|from) ${THE}`,
    needs: 'distinctive',
    amongProducts: true,
  },
  // equal to Zorvex; Zorvex 12 or equal
  { before: EQUAL_TO, needs: 'distinctive' },
  { after: OR_EQUAL, needs: 'distinctive' },
  // Zorvex Model 12; Zorvex "Sureseal"; Provide Zorvex 12; Zorvex: Sure Seal 12; 5/8" Zorvex board
  { after: MODEL_WORD, needs: 'distinctive', amongProducts: true },
  { after: QUOTED, needs: 'distinctive', amongProducts: true },
  { after: MODEL_NUMBER, needs: 'distinctive', amongProducts: true },
  {
    before: /^$/,
    after: /^: [A-Z][\w-]*(?: [A-Z&][\w-]*){0,8},? \(?[A-Z#-]{0,6}\d/,
    needs: 'distinctive',
    amongProducts: true,
  },
  { before: /\d["”] $/, after: /^[®™]? [a-zA-Z]/, needs: 'distinctive' },
  // based on Zorvex; Zorvex is the basis of design; Zorvex is not acceptable
  { before: pattern`${BASIS_OF_DESIGN}[^.]{0,25}$`, needs: 'distinctive' },
  {
    before: pattern`(?:specifications?|design|drawings|section) (?:is|are) based (?:up)?on ${THE}`,
    after: pattern`${MODEL_WORD}|${MODEL_NUMBER}|${QUOTED}`,
    needs: 'plausible',
    amongProducts: true,
  },
  { after: BASIS_OF_DESIGN_AFTER, needs: 'distinctive' },
  { after: REFUSED_AFTER, needs: 'distinctive' },
  { before: /^$|\. $/, after: pattern`^${IS_ACCEPTED}`, needs: 'distinctive', amongProducts: true },
];
