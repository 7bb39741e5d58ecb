import { tokenize } from '../text/tokens';

export type SectionTest = (section: { number: string; title: string }) => boolean;

const NUMBERED = /^(?:section|div(?:ision|\.)?)?\s*(\d[\d\s.-]*)/i;

/** The digits that a choice starts with: "07 5" gives "075", "Division 7" gives "07". */
export function sectionPrefixOf(choice: string): string | undefined {
  return NUMBERED.exec(choice.trim())?.[1]
    ?.replace(/^[1-9](?!\d)/, '0$&')
    .replace(/\D/g, '');
}

/** The older 08710 is today's 08 71 00. */
const digitsOf = (number: string): string => number.replace(/\D/g, '').padEnd(6, '0');
const stemsOf = (text: string): string[] => tokenize(text).map(({ stem }) => stem);

function testOf(choice: string): SectionTest {
  const prefix = sectionPrefixOf(choice);
  if (prefix) return ({ number }) => digitsOf(number).startsWith(prefix);
  const wanted = stemsOf(choice).filter((stem) => stem !== 'and');
  return ({ title }) => {
    const stems = stemsOf(title);
    return wanted.length > 0 && wanted.every((stem) => stems.includes(stem));
  };
}

/** Each choice is a number, the start of one, or words that a title must all have. */
export function sectionTest(choices: string[]): SectionTest {
  const tests = choices.map(testOf);
  return (section) => tests.some((test) => test(section));
}
