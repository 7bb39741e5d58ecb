import { stageLabels, type Stage } from '@leads/contract/catalogue/vocabulary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { useColors, type Color } from '../../ui/theme';

const stageColors: Record<Stage, Color> = {
  planning: 'info',
  design: 'info',
  bidding: 'good',
  awarded: 'active',
  construction: 'active',
  on_hold: 'warning',
  completed: 'quietInk',
  cancelled: 'danger',
};

export function StageMark({ stage }: { stage: Stage }): ReactElement {
  const color = stageColors[stage];
  return (
    <View style={styles.mark}>
      <View style={[styles.square, { backgroundColor: useColors()[color] }]} />
      <Text variant="detail" bold color={color}>
        {stageLabels[stage]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  square: { width: 8, height: 8 },
});
