import { calendarDate, clockTime, text as storableText } from '@leads/contract/api/fields';
import { companyType, currency, role, stage } from '@leads/contract/catalogue/vocabulary';
import { documentType } from '@leads/contract/documents/document';
import { array, number, object, string, type InferType, type StringSchema } from 'yup';
import type { ZodType } from 'zod';

function following(rule: ZodType, message: string): StringSchema {
  return string().test('rule', message, (value) => value == null || rule.safeParse(value).success);
}

const text = (max: number): StringSchema =>
  following(storableText(max), `must be printable text of at most ${max} characters`);
const id = text(200).required();
const date = following(calendarDate, 'must be a real date, like 2027-03-23');
const amount = number().min(0).max(Number.MAX_SAFE_INTEGER).nullable();
const currencyCode = following(currency, 'must be a code such as USD');
const names = array(text(200).required()).nullable();

const whereabouts = {
  address: text(500).nullable(),
  town: text(200).nullable(),
  region: text(100).nullable(),
  lat: number().min(-90).max(90).nullable(),
  lon: number().min(-180).max(180).nullable(),
};

/** Checked strictly: yup's own casting would turn "1 2" into 12. */
export const shapes = {
  companies: object({
    id,
    name: text(300).required(),
    type: string().oneOf(companyType.options),
    ...whereabouts,
    website: text(500).nullable(),
    phone: text(100).nullable(),
    preferredBuildingTypes: names,
    specifiedProducts: names,
    avgProjectValue: amount,
    avgProjectCurrency: currencyCode.nullable(),
  }),
  contacts: object({
    id,
    companyId: id,
    name: text(200).required(),
    title: text(200).nullable(),
    phone: text(100).nullable(),
    email: text(254).nullable(),
  }),
  projects: object({
    id,
    title: text(500).required(),
    stage: string().oneOf(stage.options).required(),
    valueMin: amount,
    valueMax: amount.test(
      'range',
      'must not be below valueMin',
      (max, { parent }) => max == null || max >= ((parent as { valueMin?: number }).valueMin ?? 0),
    ),
    currency: currencyCode,
    buildingType: text(200).nullable(),
    ...whereabouts,
    bidDate: date.nullable(),
    bidTime: following(clockTime, 'must be a time like 14:00').nullable(),
    description: text(20_000).nullable(),
  }),
  participations: object({
    projectId: id,
    companyId: id,
    contactId: text(200).nullable(),
    role: string().oneOf(role.options).required(),
    interestedSince: date.nullable(),
  }),
  documents: object({
    id: text(200).min(1),
    projectId: id,
    type: string().oneOf(documentType.options).required(),
    title: text(300).required(),
    issuedAt: date,
    fileUrl: text(2000).required(),
  }),
};

export type TableName = keyof typeof shapes;
export type RecordOf<Table extends TableName> = InferType<(typeof shapes)[Table]>;
