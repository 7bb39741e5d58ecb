import { z } from 'zod';
import { Refusal } from '../refusal';

export const s3Variables = z.object({
  LEADS_S3_BUCKET: z
    .string()
    .regex(
      /^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/,
      'must be 3 to 63 lower-case letters, digits, dots or hyphens',
    )
    .optional(),
  LEADS_S3_PREFIX: z
    .string()
    .regex(/^([\w-][\w.-]*\/)+$/, 'must be folder names that each end in /')
    .optional(),
  LEADS_S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .optional(),
  LEADS_S3_REGION: z
    .string()
    .regex(/^[a-z0-9-]+$/i, "must be a region's name")
    .optional(),
  LEADS_S3_ACCESS_KEY_ID: z.string().optional(),
  LEADS_S3_SECRET_ACCESS_KEY: z.string().optional(),
  LEADS_S3_TIMEOUT_SECONDS: z.coerce.number('must be a number').positive().max(3600).optional(),
});

type Variables = z.infer<typeof s3Variables>;

export interface S3Settings {
  bucket: string;
  prefix: string;
  /** Amazon's own when left out. */
  endpoint?: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
  /** How long the store may stay silent before an attempt is given up. */
  timeoutSeconds: number;
}

export function readS3Settings(given: Variables): S3Settings | undefined {
  const names = s3Variables.keyof().options;
  const firstGiven = names.find((name) => given[name] !== undefined);
  if (!firstGiven) return undefined;

  function required(name: Exclude<keyof Variables, 'LEADS_S3_TIMEOUT_SECONDS'>): string {
    const value = given[name];
    if (!value) throw new Refusal('invalid', `${firstGiven}: needs ${name}`);
    return value;
  }
  return {
    bucket: required('LEADS_S3_BUCKET'),
    prefix: given.LEADS_S3_PREFIX ?? '',
    endpoint: given.LEADS_S3_ENDPOINT,
    region: given.LEADS_S3_REGION ?? 'us-east-1',
    credentials: {
      accessKeyId: required('LEADS_S3_ACCESS_KEY_ID'),
      secretAccessKey: required('LEADS_S3_SECRET_ACCESS_KEY'),
    },
    timeoutSeconds: given.LEADS_S3_TIMEOUT_SECONDS ?? 30,
  };
}
