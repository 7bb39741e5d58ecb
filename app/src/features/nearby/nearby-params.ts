import type { Units } from '@leads/contract/accounts/account';
import { targetType, type TargetType } from '@leads/contract/catalogue/vocabulary';
import { metersPer, radiusChoices } from '@leads/contract/geography/distance';

export const ADDRESS_CHARACTERS = 200;

export interface NearbyParams {
  /** As typed. Without one, the centre is the device. */
  address?: string;
  /** In the user's units. */
  radius?: string;
  kind?: string;
  view?: string;
  /** `active` leaves out completed and cancelled projects. */
  stage?: string;
}

export interface NearbyState {
  address: string;
  radiusMeters: number;
  kind: TargetType | 'all';
  isMap: boolean;
  isActiveOnly: boolean;
}

export function parseNearby(params: NearbyParams, units: Units): NearbyState {
  const choices: readonly number[] = radiusChoices[units];
  const radius = choices.includes(Number(params.radius))
    ? Number(params.radius)
    : radiusChoices[units][1];
  return {
    address: String(params.address ?? '')
      .slice(0, ADDRESS_CHARACTERS)
      .trim(),
    radiusMeters: radius * metersPer[units],
    kind: targetType.safeParse(params.kind).data ?? 'all',
    isMap: params.view !== 'list',
    isActiveOnly: params.stage === 'active',
  };
}
