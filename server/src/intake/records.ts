import { calendarDate, clockTime, instant, text as storable } from '@leads/contract/api/fields';
import * as vocabulary from '@leads/contract/catalogue/vocabulary';
import { documentType } from '@leads/contract/documents/document';
import { array, number, object, string, ValidationError } from 'yup';
import type { AnyObjectSchema, InferType, NumberSchema, Schema, StringSchema } from 'yup';
import type { ZodType } from 'zod';
import { BadRecord, quote } from './bad-record';

const MISSING = 'A value is needed';

function following(rule: ZodType, message: string): StringSchema {
  return string()
    .typeError('Must be text')
    .test('rule', message, (value) => value == null || rule.safeParse(value).success);
}

function oneOf<Word extends string>({
  options,
}: {
  options: Word[];
}): StringSchema<Word | undefined> {
  return string().oneOf(
    options,
    ({ value }) => `${quote(value)} is not one of ${options.join(', ')}`,
  );
}

function between(min: number, max: number): NumberSchema<number | null | undefined> {
  const message = `Must be a number from ${min} to ${max.toLocaleString('en-US')}`;
  return number()
    .typeError('Must be a JSON number, not text')
    .test('range', message, (value) => value == null || (value >= min && value <= max))
    .nullable();
}

const text = (max: number): StringSchema =>
  following(storable(max), `Must be printable text of at most ${max} characters`);
const needed = (max: number): StringSchema<string> => text(max).required(MISSING);
const id = needed(200);
const date = following(calendarDate, 'Must be a real date, like 2027-03-23');
const amount = between(0, 1e15);
const currency = following(vocabulary.currency, 'Must be a code such as USD');
const names = array(needed(200)).typeError('Must be a list of names').max(200).nullable();
const role = oneOf(vocabulary.role).required(MISSING);

const whereabouts = {
  address: text(500).nullable(),
  town: text(200).nullable(),
  region: text(100).nullable(),
  postalCode: text(100).nullable(),
  county: text(200).nullable(),
  lat: between(-90, 90),
  lon: between(-180, 180),
};
const firm = {
  name: needed(300),
  ...whereabouts,
  website: text(500).nullable(),
  phone: text(100).nullable(),
};

/** In the order that they load, since later ones refer to earlier ones. */
export const shapes = {
  companies: object({
    id,
    ...firm,
    type: oneOf(vocabulary.companyType),
    preferredBuildingTypes: names,
    specifiedProducts: names,
    avgProjectValue: amount,
    avgProjectCurrency: currency.nullable(),
  }),
  contacts: object({
    id,
    companyId: id,
    name: needed(200),
    title: text(200).nullable(),
    phone: text(100).nullable(),
    email: text(254).nullable(),
  }),
  projects: object({
    id,
    title: needed(500),
    stage: oneOf(vocabulary.stage).required(MISSING),
    valueMin: amount,
    valueMax: amount.test(
      'order',
      'Must not be below valueMin',
      (max, { parent }) => max == null || max >= ((parent as { valueMin?: number }).valueMin ?? 0),
    ),
    currency,
    buildingType: text(200).nullable(),
    ...whereabouts,
    bidDate: date.nullable(),
    bidTime: following(clockTime, 'Must be a time like 14:00').nullable(),
    description: text(20_000).nullable(),
  }),
  participations: object({
    projectId: id,
    companyId: id,
    contactId: text(200).nullable(),
    role,
    interestedSince: date.nullable(),
  }),
  documents: object({
    id: text(200).min(1, MISSING),
    projectId: id,
    type: oneOf(documentType).required(MISSING),
    title: needed(300),
    issuedAt: date,
    fileUrl: needed(2000),
  }),
  updates: object({
    targetType: oneOf(vocabulary.targetType).required(MISSING),
    targetId: id,
    projectId: text(200),
    kind: oneOf(vocabulary.updateKind).required(MISSING),
    summary: needed(1000),
    createdAt: following(instant, 'Must be a time like 2027-03-23T14:00:00Z'),
  }),
};

/** A firm that a list names in a project's row. */
export const firmShape = object({ role, ...firm });

export type TableName = keyof typeof shapes;
export const tableNames = Object.keys(shapes) as TableName[];
export type RecordOf<Table extends TableName> = InferType<(typeof shapes)[Table]>;
export type FirmRecord = InferType<typeof firmShape>;

const MAX_NARROWED_SHAPES = 200;
const narrowed = new Map<AnyObjectSchema, Map<string, AnyObjectSchema>>();

/** The shape without the optional fields that a record lacks: yup takes as long over each of those. */
function narrow(shape: AnyObjectSchema, given: object): AnyObjectSchema {
  const byFields = narrowed.get(shape) ?? new Map<string, AnyObjectSchema>();
  const signature = Object.keys(given).join();
  const known = byFields.get(signature);
  if (known || byFields.size === MAX_NARROWED_SHAPES) return known ?? shape;
  const fields = Object.entries(shape.fields as Record<string, Schema>).filter(
    ([name, field]) => signature.includes(name) || !field.spec.optional,
  );
  const narrower = object(Object.fromEntries(fields));
  narrowed.set(shape, byFields.set(signature, narrower));
  return narrower;
}

/** Strict, since yup's own casting would turn "1 2" into 12. */
export function validate<Shape extends AnyObjectSchema>(
  shape: Shape,
  given: unknown,
): InferType<Shape> {
  if (typeof given !== 'object' || given === null || Array.isArray(given)) {
    throw new BadRecord('A record must be an object');
  }
  try {
    return narrow(shape, given).validateSync(given, { strict: true, disableStackTrace: true });
  } catch (error) {
    throw ValidationError.isError(error) ? new BadRecord(error.message, error.path) : error;
  }
}
