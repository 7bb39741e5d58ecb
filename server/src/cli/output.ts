import { Option } from 'commander';

export interface OutputOptions {
  json?: boolean;
}

export function jsonOption(): Option {
  return new Option('--json', 'print the result as JSON');
}

/** Text from files and users must not reach a terminal as escape codes. */
export function printable(line: string): string {
  return line.replace(/\p{Cc}+/gu, ' ');
}

/** The result alone goes to standard output; progress and problems go to standard error. */
export function printResult({ json }: OutputOptions, result: object, lines: string[]): void {
  console.log(json ? JSON.stringify(result) : lines.map(printable).join('\n'));
}
