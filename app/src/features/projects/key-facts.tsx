import { formatValueRange } from '@leads/contract/catalogue/money';
import type { ProjectSummary } from '@leads/contract/catalogue/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { bidStatus } from './bid-status';
import { StageMark } from './stage-mark';

/** Stage, value and time to bid, on one line where they fit. */
export function KeyFacts({ project }: { project: ProjectSummary }): ReactElement {
  const value = formatValueRange(project);
  const bid = bidStatus(project, useToday());
  return (
    <View style={styles.facts}>
      <StageMark stage={project.stage} />
      {value && (
        <Text variant="detail" bold>
          {value}
        </Text>
      )}
      {bid && (
        <Text variant="detail" color={bid.color} bold={bid.isUrgent}>
          {bid.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
