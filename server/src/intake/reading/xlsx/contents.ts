import { posix } from 'node:path';
import { isDateFormat } from 'numfmt';
import type { Package } from './package';

export interface Contents {
  sheets: { sheet: string; part: string }[];
  stringsPart: string | undefined;
  /** A date is a number that is formatted as one, and so may be a code with leading zeros. */
  styles: { isDate: boolean; digits?: number }[];
  /** The instant that the number 0 stands for. */
  dayZero: number;
}

/** The formats that a workbook may use without spelling them out, East Asian and Thai ones too. */
const BUILT_IN_DATE_FORMATS = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

async function readStyles(zip: Package, part: string): Promise<Contents['styles']> {
  const patterns = new Map<number, string>();
  const formats: number[] = [];
  let list: string | undefined;
  await zip.read(part, {
    open(name, { numFmtId = '0', formatCode = '' }) {
      if (name === 'numFmts' || name === 'cellXfs') list = name;
      if (list === 'numFmts' && name === 'numFmt') patterns.set(Number(numFmtId), formatCode);
      if (list === 'cellXfs' && name === 'xf') formats.push(Number(numFmtId));
    },
    close(name) {
      if (name === list) list = undefined;
    },
  });
  return formats.map((id) => {
    const pattern = patterns.get(id);
    if (pattern)
      return { isDate: isDateFormat(pattern), digits: /^00+$/.exec(pattern)?.[0].length };
    return { isDate: BUILT_IN_DATE_FORMATS.some(([first, last]) => first <= id && id <= last) };
  });
}

export async function readContents(zip: Package): Promise<Contents> {
  const links: { id: string; kind: string; part: string }[] = [];
  await zip.read('xl/_rels/workbook.xml.rels', {
    open(_, { Id: id, Type = '', Target = '' }) {
      const part = posix.resolve('/xl', Target).slice(1);
      if (id) links.push({ id, kind: posix.basename(Type), part });
    },
  });

  const sheets: Contents['sheets'] = [];
  let dayZero = Date.UTC(1899, 11, 30);
  await zip.read('xl/workbook.xml', {
    open(name, attributes) {
      const { date1904, name: sheet = '' } = attributes;
      if (date1904 === '1' || date1904 === 'true') dayZero = Date.UTC(1904, 0, 1);
      if (name !== 'sheet') return;
      const [, id] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      const link = links.find((one) => one.id === id && one.kind === 'worksheet');
      if (link) sheets.push({ sheet, part: link.part });
    },
  });

  const partOf = (kind: string): string | undefined =>
    links.find((link) => link.kind === kind)?.part;
  const stylesPart = partOf('styles');
  const styles = stylesPart ? await readStyles(zip, stylesPart) : [];
  return { sheets, stringsPart: partOf('sharedStrings'), styles, dayZero };
}
