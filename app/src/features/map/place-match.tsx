import type { GeocodedPlace } from '@leads/places/geocoder';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

interface Props {
  name: string | undefined;
  lookup: UseQueryResult<GeocodedPlace | null>;
  onChoose: (placeName: string) => void;
}

/** What a typed place was taken to mean, and the other towns that it could be. */
export function PlaceMatch({ name, lookup, onChoose }: Props): ReactElement {
  const namesakes = lookup.data?.alternatives ?? [];
  return (
    <>
      {lookup.isError && (
        <Notice
          tone="danger"
          message="The list of places did not load."
          action={<Button label="Retry" variant="plain" onPress={() => void lookup.refetch()} />}
        />
      )}
      {!!name && (
        <Text variant="detail" role="status">
          Matched{' '}
          <Text variant="detail" bold>
            {name}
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
              onPress={() => onChoose(placeName)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ namesakes: { alignItems: 'center' } });
