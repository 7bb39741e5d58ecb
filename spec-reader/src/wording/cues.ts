import { BASIS_OF_DESIGN, BASIS_OF_DESIGN_AFTER, REFUSED_AFTER } from './manufacturers';
import { pattern } from './pattern';

/** How much a name must look like a maker's. In turn: "Standard Pipe", "Summit", "Zorvex". */
export type Evidence = 'possible' | 'plausible' | 'distinctive';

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
const PROVIDE = /\b(?:provide|furnish|install|use|be)(?: an?)? $/i;
const EQUAL_TO = /\b(?:equal|equivalent|similar|comparable)(?: to|:) (?:the |an? |that of )?$/i;

const OR_EQUAL = pattern`^[^.;]{0,70}(?:\.[^ ;][^.;]{0,30})?[.,;]? ?\(?\bor,? (?:an? |other |[a-z'’/]{3,12}[- ]){0,3}(?:equal|equivalent|substitut|comparable|alternat)`;
const MODEL_WORD =
  /^[®™]?,? ?(?:model|series|cat(?:alog|\.)|fig(?:ure|\.)|part n|no\.|#|(?:style|type) \S*\d)/i;
/** A number that is not a measure, or a code such as "CFL-PL". */
const MODEL_NUMBER =
  /^[®™]?(?:[:;,]| [-–])? (?:[A-Z][\w-]* ){0,3}(?:[A-Z]{2,}-[A-Z]|[A-Z#-]{0,6}\d(?![\d.,/-]* ?(?:psi|pounds|percent|%|deg|inch|in\b|mm|mils?\b|lbs?\b|feet|ft|ga(?:uge)?\b|volts?|["”])))/;
const QUOTED = /^[®™]?[,;:]? ?["“]\w/;

/** After a name that follows another in a series, any of these shows that it is a maker too. */
export const PRODUCT_FOLLOWS = [MODEL_WORD, MODEL_NUMBER, QUOTED];

/** What parts one name from the next, after the first one's product: "Acme 12, Zenith 9 or Orbit". */
export const NEXT_IN_SERIES = pattern`(?:[,;/]|\bor|\band) ?(?:(?:approved )?(?:equal|equivalent) )?(?:by |from )?${THE}`;

export const CUES: Cue[] = [
  // as manufactured by Summit; or equal by Summit
  {
    before: pattern`\b(?:manufactured|mfd\.?|mfg\.?|as made|produced|marketed)(?: and \w+)? by:? ${THE}`,
    needs: 'possible',
  },
  {
    before: pattern`\b(?:equal|equivalent|products?|comparable|hardware) (?:by|from):? ${THE}`,
    needs: 'plausible',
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
    before: /\b(?:equal|equivalent|similar) to $/,
    after: MODEL_NUMBER,
    needs: 'plausible',
    amongProducts: true,
  },
  {
    before: /\b(?:[Pp]rovide|be) $/,
    after: pattern`(?=${MODEL_NUMBER}|${QUOTED}|,? or )${OR_EQUAL}`,
    needs: 'plausible',
    amongProducts: true,
  },
  // shall be Summit, Pioneer or Orbit; Provide Zorvex connectors
  {
    before: PROVIDE,
    after: /^(?:, [A-Z][\w&-]+(?: [A-Z&][\w-]*){0,2}){1,6},? or [A-Z][a-z]/,
    needs: 'plausible',
    amongProducts: true,
  },
  { before: PROVIDE, needs: 'distinctive', amongProducts: true },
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
];
