import { z } from 'zod';

export const phoneVariables = z.object({
  LEADS_IOS_APP: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be a team id, a dot and a bundle id')
    .optional(),
  LEADS_ANDROID_APP: z
    .string()
    .regex(
      /^[\w.]+(,([A-F\d]{2}:){31}[A-F\d]{2})+$/,
      'must be a package name and its SHA-256 fingerprints, parted by commas',
    )
    .optional(),
});

/** The apps that may open this server's links. */
export interface PhoneApps {
  ios?: string;
  android?: { name: string; fingerprints: string[] };
}

export function readPhoneApps(variables: z.infer<typeof phoneVariables>): PhoneApps {
  const [name, ...fingerprints] = variables.LEADS_ANDROID_APP?.split(',') ?? [];
  return { ios: variables.LEADS_IOS_APP, android: name ? { name, fingerprints } : undefined };
}
