import type { GeocodedPlace } from '@leads/places/geocoder';
import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useSettled } from '../../ui/settled';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { PlaceMatch } from '../map/place-match';
import { RadiusChips } from '../map/radius-chips';
import type { FilterDraft } from './filter-draft';

interface Props {
  text: string;
  matchedName: string | undefined;
  lookup: UseQueryResult<GeocodedPlace | null>;
  nearMe: boolean;
  deviceProblem: string | undefined;
  radiusMeters: number;
  onChange: (change: Partial<FilterDraft>) => void;
}

export function PlaceFilter({
  text,
  matchedName,
  lookup,
  nearMe,
  deviceProblem,
  radiusMeters,
  onChange,
}: Props): ReactElement {
  const hasPaused = useSettled(text) === text;
  return (
    <Section title="Location">
      <View style={styles.body}>
        <TextField
          label="Town or ZIP code"
          placeholder={nearMe ? 'Your location' : 'Anywhere'}
          autoCorrect={false}
          autoComplete="off"
          maxLength={200}
          leading={<Icon glyph={MapPin} size={18} color="quietInk" />}
          value={text}
          onChangeText={(place) => onChange({ place, nearMe: undefined })}
          error={hasPaused && lookup.data === null ? 'Address not found' : undefined}
        />
        <ChipGroup label="Centre">
          <Chip
            label="Near me"
            selected={nearMe}
            onPress={() => onChange({ nearMe: !nearMe || undefined, place: '' })}
          />
        </ChipGroup>
        {!!deviceProblem && (
          <Notice tone="danger" message={`${deviceProblem} Enter a town instead.`} />
        )}
        <PlaceMatch name={matchedName} lookup={lookup} onChoose={(place) => onChange({ place })} />
        {(nearMe || text.trim() !== '') && (
          <RadiusChips
            meters={radiusMeters}
            onChange={(meters) => onChange({ radiusMeters: meters })}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingTop: space.md },
});
