import type { MapSettings } from '@leads/contract/map/routes';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

export const mapVariables = z.object({
  LEADS_MAP_STYLE_URL: address.optional(),
  LEADS_MAP_DARK_STYLE_URL: address.optional(),
  LEADS_MAP_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(address))
    .default([]),
  LEADS_MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token, which starts with "pk.", as every user is given it')
    .optional(),
});

export interface MapSources extends MapSettings {
  /** The servers that a browser may fetch the style and its tiles from. */
  origins: string[];
}

export function readMapSources(variables: z.infer<typeof mapVariables>): MapSources {
  const { LEADS_MAP_STYLE_URL: light, LEADS_MAP_DARK_STYLE_URL: dark } = variables;
  const addresses = [light, dark, ...variables.LEADS_MAP_ORIGINS];
  return {
    styleUrl: light ?? null,
    darkStyleUrl: dark ?? light ?? null,
    mapboxToken: variables.LEADS_MAPBOX_TOKEN ?? null,
    origins: [...new Set(addresses.flatMap((url) => (url ? new URL(url).origin : [])))],
  };
}
