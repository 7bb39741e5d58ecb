import { metersPer, radiusChoices } from '@leads/contract/geography/distance';
import type { ReactElement } from 'react';
import { useUser } from '../../api/session';
import { Chip, ChipGroup } from '../../ui/chip';

interface Props {
  meters: number;
  onChange: (meters: number) => void;
}

export function RadiusChips({ meters, onChange }: Props): ReactElement {
  const { units } = useUser();
  return (
    <ChipGroup label="Radius">
      {radiusChoices[units].map((radius) => (
        <Chip
          key={radius}
          label={`${radius} ${units}`}
          selected={Math.abs(radius * metersPer[units] - meters) < 1}
          onPress={() => onChange(radius * metersPer[units])}
        />
      ))}
    </ChipGroup>
  );
}
