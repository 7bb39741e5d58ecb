import { isAbbreviation } from '../outline/sentences';
import {
  COMPANY_WORDS,
  FIRM_WORDS,
  INITIALISMS,
  LEGAL_SUFFIXES,
  NEVER_FIRST,
  NOT_MAKERS,
  STOP_COMPOUND,
  STOP_WORDS,
} from '../wording/names';
import { isOrdinaryWord, isTradeWord } from './dictionary';

/** What a word is, wherever it stands. */
interface Traits {
  trade: boolean;
  ordinary: boolean;
  /** Not a word of English, nor initials, which specifications are full of. */
  coined: boolean;
  capitals: boolean;
  abbreviation: boolean;
  legalSuffix: boolean;
  firmWord: boolean;
  companyWord: boolean;
  stopWord: boolean;
  /** A model's code, or a phrase that hyphens have made one word. */
  neverInName: boolean;
  neverFirst: boolean;
  notMaker: boolean;
  initialism: boolean;
}

interface Spelling {
  text: string;
  lower: string;
  is: Traits;
}

export interface NameWord extends Spelling {
  start: number;
  end: number;
}

const CAMEL_CASE = /^[A-Z][a-z]+[A-Z][a-z]/;
/** "EPDM", "RTUs", "UL-listed", and a placeholder such as "WDxx". */
const INITIALS = /^[A-Z]{1,4}(?:(?:\/[A-Z]{1,4})*s?$|-[a-z]|xx)/;
const MODEL_CODE = /\d\D*\d|-\d/;
const MAX_REMEMBERED = 50_000;

function traitsOf(text: string, lower: string): Traits {
  const ordinary = isOrdinaryWord(text);
  return {
    trade: isTradeWord(text),
    ordinary,
    coined: CAMEL_CASE.test(text) || !(ordinary || INITIALS.test(text) || /[\d.]/.test(text)),
    capitals: text === text.toUpperCase(),
    abbreviation: isAbbreviation(text),
    legalSuffix: LEGAL_SUFFIXES.has(lower),
    firmWord: FIRM_WORDS.has(lower),
    companyWord: COMPANY_WORDS.has(lower) || FIRM_WORDS.has(lower),
    stopWord: STOP_WORDS.has(lower),
    neverInName: STOP_COMPOUND.test(lower) || MODEL_CODE.test(text),
    neverFirst: NEVER_FIRST.test(text),
    notMaker: NOT_MAKERS.has(lower),
    initialism: (lower.replace(/\d+$/, '').match(/[^-/]+/g) ?? []).some((part) =>
      INITIALISMS.has(part),
    ),
  };
}

/** A manual uses each of its words dozens of times, so the tables are asked once. */
const remembered = new Map<string, Spelling>();

function remember(text: string): Spelling {
  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  const lower = text.toLowerCase();
  const spelling = { text, lower, is: traitsOf(text, lower) };
  remembered.set(text, spelling);
  return spelling;
}

export function wordAt(printed: string, start: number): NameWord {
  const { text, lower, is } = remembered.get(printed) ?? remember(printed);
  return { text, lower, is, start, end: start + text.length };
}
