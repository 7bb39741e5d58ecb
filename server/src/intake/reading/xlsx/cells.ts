import { limits } from '@leads/contract/limits';
import { millisecondsInDay } from 'date-fns/constants';
import { Refusal } from '../../../refusal';
import { toCell, UNCALCULATED, type Cell } from '../header';
import type { Contents } from './contents';
import { damaged, type Attributes, type Package, type XmlListener } from './package';
import type { StringTable } from './string-table';

export interface Workbook extends Contents {
  zip: Package;
  strings: StringTable;
}

const SHEET_SIZE = { rows: 2 ** 20, columns: 2 ** 14 };

const unescape = (text: string): string =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Gives `use` the text of each `element`: its value or its runs, without formula or phonetics. */
function textOfEach(element: string, use: (text: string) => void): Required<XmlListener> {
  let [gathered, isText, isPhonetic] = ['', false, false];
  return {
    open(name) {
      if (name === element) gathered = '';
      if (name === 'rPh') isPhonetic = true;
      isText = (name === 't' || name === 'v') && !isPhonetic;
    },
    text(text) {
      if (isText) gathered += text;
    },
    close(name) {
      isText = false;
      if (name === 'rPh') isPhonetic = false;
      if (name === element) use(unescape(gathered).trim());
    },
  };
}

export async function loadStrings({ zip, strings, stringsPart }: Workbook): Promise<void> {
  if (stringsPart) await zip.read(stringsPart, textOfEach('si', strings.add));
}

function valueOf(workbook: Workbook, { t: type = 'n', s = '0' }: Attributes, text: string): Cell {
  if (text === '' || (type === 'e' && text === '#N/A')) return '';
  if (type === 'b') return String(text === '1');
  if (type === 'd') return text.replace(/(\.\d+)?Z?$/, '');
  if (type !== 's' && type !== 'n') return text;
  const number = Number(text);
  if (Number.isNaN(number)) throw damaged();
  if (type === 'n') {
    const { isDate, digits } = workbook.styles[Number(s)] ?? {};
    if (isDate) return toCell(new Date(workbook.dayZero + number * millisecondsInDay));
    return digits && /^\d+$/.test(text) ? text.padStart(digits, '0') : number;
  }
  const shared = workbook.strings.get(number);
  if (shared === undefined) throw damaged();
  return shared;
}

/** From 0, for a reference such as "AB12". */
export function columnOf(reference: string): number {
  let column = 0;
  for (const letter of reference.replace(/\d+$/, ''))
    column = column * 26 + parseInt(letter, 36) - 9;
  return column - 1;
}

/** Every row from the first, with those that the file leaves out. */
export async function* readRows(
  workbook: Workbook,
  part: string,
  onProgress?: (share: number) => void,
): AsyncGenerator<Cell[]> {
  const finished: { row: number; cells: Cell[] }[] = [];
  let cells: Cell[] = [];
  let cell: Attributes = {};
  let hasFormula = false;
  let [row, column, characters] = [0, 0, 0];
  const values = textOfEach('c', (text) => {
    column = cell.r ? columnOf(cell.r) : column + 1;
    if (!(column >= 0 && column < SHEET_SIZE.columns)) throw damaged();
    const isUncalculated = hasFormula && text === '' && cell.t !== 'str';
    const value = isUncalculated ? UNCALCULATED : valueOf(workbook, cell, text);
    if (value === '') return;
    if ((characters += String(value).length) > limits.listRowBytes)
      throw new Refusal('invalid', `Row ${row} is longer than ${limits.listRowBytes / 2 ** 20} MB`);
    while (cells.length < column) cells.push('');
    cells[column] = value;
  });
  const pieces = workbook.zip.stream(part, {
    text: values.text,
    open(name, attributes) {
      values.open(name, attributes);
      if (name === 'c') [cell, hasFormula] = [attributes, false];
      if (name === 'f') hasFormula = true;
      if (name !== 'row') return;
      const next = Number(attributes.r ?? row + 1);
      if (!(next > row && next <= SHEET_SIZE.rows)) throw damaged();
      [row, column, characters, cells] = [next, -1, 0, []];
    },
    close(name) {
      values.close(name);
      if (name === 'row') finished.push({ row, cells });
    },
  });

  let given = 0;
  for await (const share of pieces) {
    onProgress?.(share);
    for (const next of finished.splice(0)) {
      while ((given += 1) < next.row) yield [];
      yield next.cells;
    }
  }
}
