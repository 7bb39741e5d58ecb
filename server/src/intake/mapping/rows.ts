import { fold } from '@leads/contract/text/tokens';
import type { AnyObjectSchema, InferType } from 'yup';
import { BadRecord } from '../bad-record';
import { digest } from '../digest';
import { columnKey, type Cell } from '../reading/header';
import { firmShape, shapes, validate, type FirmRecord, type RecordOf } from '../records';
import { columnOf, compileField, type Layout } from './fields';
import type { Mapping, Rule } from './mapping';

export interface MappedRow {
  record: RecordOf<'projects'>;
  firms: FirmRecord[];
}

type Fields = Partial<Record<string, Rule[]>>;
type Values = Partial<Record<string, Cell | null>>;

function presentIn({ positions }: Layout, rules: Rule[] = []): Rule[] {
  return rules.filter(
    ({ column }) => column?.some((name) => positions.has(columnKey(name))) ?? true,
  );
}

/** Reads the first value of each field that the row has. */
function compileFields(fields: Fields, layout: Layout): (cells: Cell[]) => Values {
  const readers = Object.entries(fields).flatMap(([field, rules = []]) =>
    presentIn(layout, rules).length > 0 ? { field, read: compileField(field, rules, layout) } : [],
  );
  return (cells) => {
    const values: Values = {};
    for (const { field, read } of readers) {
      const [value] = read(cells);
      if (value !== undefined) values[field] = value;
    }
    return values;
  };
}

/** Reports a fault under the file's own column, not under our field. */
function validateAs<Shape extends AnyObjectSchema>(
  shape: Shape,
  values: Values,
  fields: Fields,
): InferType<Shape> {
  try {
    return validate(shape, values);
  } catch (error) {
    if (!(error instanceof BadRecord && error.column)) throw error;
    throw new BadRecord(error.message, columnOf(fields[error.column]?.at(-1)) ?? error.column);
  }
}

function compileKey(key: string[], layout: Layout): (cells: Cell[]) => string {
  const readers = key.map((column) => compileField('key', [{ column: [column] }], layout));
  return (cells) => {
    const parts = readers.map((read) => fold(read(cells).join()));
    if (!parts.some(Boolean)) throw new BadRecord('Every key column is blank', key.join(' + '));
    return digest(parts.join('|'));
  };
}

function compileFirms(
  { role, name, ...details }: Mapping['firms'][number],
  layout: Layout,
): (cells: Cell[]) => FirmRecord[] {
  const readNames = compileField('name', name, layout);
  const readDetails = compileFields(details, layout);
  const fields = { name, ...details };
  // Where a cell names several firms, the row's address and phone are those of the first.
  return (cells) =>
    readNames(cells).map((name, index) =>
      validateAs(firmShape, { role, name, ...(index === 0 && readDetails(cells)) }, fields),
    );
}

/** @returns A function that throws `BadRecord` for a row that it cannot read. */
export function compileMapping(mapping: Mapping, layout: Layout): (cells: Cell[]) => MappedRow {
  const { value = [], valueMin = [], valueMax = [], ...others } = mapping.project;
  const fields = {
    ...others,
    valueMin: presentIn(layout, [...valueMin, ...value]),
    valueMax: presentIn(layout, [...valueMax, ...value]),
  };
  const readProject = compileFields({ ...fields, timeAfterDate: fields.bidDate }, layout);
  const readRange = compileFields({ valueMin: value, valueMax: value }, layout);
  const readKey = mapping.key && compileKey(mapping.key, layout);
  const firmReaders = mapping.firms.map((firm) => compileFirms(firm, layout));
  return (cells) => {
    const { timeAfterDate, ...values } = readProject(cells);
    if (timeAfterDate) values.bidTime ??= timeAfterDate;
    // "$10M+" says that there is no upper bound, which a blank cell does not.
    if ('valueMin' in values !== 'valueMax' in values && Object.keys(readRange(cells)).length > 0) {
      values.valueMin ??= null;
      values.valueMax ??= null;
    }
    const id = readKey ? readKey(cells) : values.id;
    if (id !== undefined) values.id = `${mapping.idPrefix}${id}`;
    return {
      record: validateAs(shapes.projects, values, fields),
      firms: firmReaders.flatMap((read) => read(cells)),
    };
  };
}
