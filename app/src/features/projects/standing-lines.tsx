import { formatSectionNumber } from '@leads/contract/reading/sections';
import type { StandingSummary } from '@leads/contract/standing/standing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { StandingMark } from '../standing/standing-mark';
import { closingStatus } from './closing-status';

interface Props {
  standing: StandingSummary;
}

export function StandingMarks({ standing: { ours, competitor } }: Props): ReactElement {
  return (
    <View style={styles.line}>
      {ours && <StandingMark relation="ours" {...ours} />}
      {competitor && <StandingMark relation="competitor" {...competitor} />}
    </View>
  );
}

export function sectionName({ section }: StandingSummary): string | undefined {
  return section ? `Section ${formatSectionNumber(section)}` : undefined;
}

/** Who is named in a project's row, then in which section and how long that can still change. */
export function StandingLines({ standing }: Props): ReactElement {
  const section = sectionName(standing);
  const closing = closingStatus(standing, useToday());
  return (
    <View style={styles.lines}>
      <StandingMarks standing={standing} />
      {(section ?? closing) && (
        <Text variant="detail" color="quietInk">
          {section}
          {section && closing && ' · '}
          {closing && (
            <Text variant="detail" color={closing.color} bold={closing.isUrgent}>
              {closing.text}
            </Text>
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingTop: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, flexShrink: 1 },
});
