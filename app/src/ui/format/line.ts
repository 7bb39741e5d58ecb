/** The parts that are known, as one line: "School · Kenai, AK". */
export function joinFacts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
