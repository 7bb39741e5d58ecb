import type { Point } from '@leads/contract/geography/distance';

/** Where the device is, or why that is not known. */
export type Whereabouts = Point | 'denied' | 'unavailable';

export const RECENT_FIX_MS = 60_000;
export const FIX_TIMEOUT_MS = 15_000;
