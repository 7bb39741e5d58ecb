import { nameOf, type TargetSummary } from '@leads/contract/catalogue/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';
import { glanceAt } from './summary';

export function Subject({ target }: { target: TargetSummary }): ReactElement {
  const today = useToday();
  return (
    <View>
      <Text variant="name" numberOfLines={2}>
        {nameOf(target)}
      </Text>
      <Text variant="detail" color="quietInk">
        {glanceAt(target, today)}
      </Text>
    </View>
  );
}
