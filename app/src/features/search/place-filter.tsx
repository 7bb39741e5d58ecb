import { metersPer, radiusChoices } from '@leads/contract/geography/distance';
import type { GeocodedPlace } from '@leads/places/geocoder';
import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUser } from '../../api/session';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useSettled } from '../../ui/settled';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import type { FilterDraft } from './filter-draft';

interface Props {
  text: string;
  matchedName: string | undefined;
  lookup: UseQueryResult<GeocodedPlace | null>;
  radiusMeters: number;
  onChange: (change: Partial<FilterDraft>) => void;
}

export function PlaceFilter({
  text,
  matchedName,
  lookup,
  radiusMeters,
  onChange,
}: Props): ReactElement {
  const { units } = useUser();
  const hasPaused = useSettled(text) === text;
  const namesakes = lookup.data?.alternatives ?? [];
  return (
    <Section title="Location">
      <View style={styles.body}>
        <TextField
          label="Town or ZIP code"
          placeholder="Anywhere"
          autoCorrect={false}
          autoComplete="off"
          maxLength={200}
          leading={<Icon glyph={MapPin} size={18} color="quietInk" />}
          value={text}
          onChangeText={(place) => onChange({ place })}
          error={hasPaused && lookup.data === null ? 'Address not found' : undefined}
        />
        {lookup.isError && (
          <Notice
            tone="danger"
            message="The list of places did not load."
            action={<Button label="Retry" variant="plain" onPress={() => void lookup.refetch()} />}
          />
        )}
        {!!matchedName && (
          <Text variant="detail" role="status">
            Matched{' '}
            <Text variant="detail" bold>
              {matchedName}
            </Text>
          </Text>
        )}
        {namesakes.length > 0 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            role="group"
            aria-label="Other towns of that name"
            contentContainerStyle={styles.namesakes}
          >
            <Text variant="detail" color="quietInk">
              Or
            </Text>
            {namesakes.map(({ placeName }) => (
              <Button
                key={placeName}
                label={placeName}
                variant="plain"
                onPress={() => onChange({ place: placeName })}
              />
            ))}
          </ScrollView>
        )}
        {text.trim() !== '' && (
          <ChipGroup label="Radius">
            {radiusChoices[units].map((radius) => (
              <Chip
                key={radius}
                label={`${radius} ${units}`}
                selected={Math.abs(radius * metersPer[units] - radiusMeters) < 1}
                onPress={() => onChange({ radiusMeters: radius * metersPer[units] })}
              />
            ))}
          </ChipGroup>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingTop: space.md },
  namesakes: { alignItems: 'center' },
});
