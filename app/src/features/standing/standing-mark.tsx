import type { Relation } from '@leads/contract/brands/routes';
import { standingLabels } from '@leads/contract/standing/labels';
import type { Standing } from '@leads/contract/standing/standing';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/text';
import { typeScale, useColors, type Color } from '../../ui/theme';

const DOT = 9;

const colors: Record<Standing, Record<Relation, Color>> = {
  basis_of_design: { ours: 'good', competitor: 'warning' },
  listed: { ours: 'good', competitor: 'warning' },
  approved: { ours: 'good', competitor: 'warning' },
  mentioned: { ours: 'info', competitor: 'quietInk' },
  rejected: { ours: 'danger', competitor: 'quietInk' },
  not_named: { ours: 'danger', competitor: 'quietInk' },
  unknown: { ours: 'quietInk', competitor: 'quietInk' },
};

/** What a standing means for the user. A maker that is nothing to them has no relation. */
export function standingColor(standing: Standing, relation?: Relation): Color {
  return relation ? colors[standing][relation] : 'quietInk';
}

interface Props {
  standing: Standing;
  relation?: Relation;
  /** Said before the standing: "GAF not named". */
  brand?: string;
  /** Said after it: "for insulation". */
  purpose?: string;
}

/** Round, where a stage is square, and filled only when the documents name the brand. */
export function StandingMark({ standing, relation, brand, purpose }: Props): ReactElement {
  const color = standingColor(standing, relation);
  const ink = useColors()[color];
  const isAbsent = standing === 'not_named' || standing === 'unknown';
  const label = standingLabels[standing];
  // Level with the middle of the first line, at any text size.
  const marginTop = (typeScale.detail.lineHeight * useWindowDimensions().fontScale - DOT) / 2;
  return (
    <View style={styles.mark}>
      <View
        style={[styles.dot, { borderColor: ink, marginTop }, !isAbsent && { backgroundColor: ink }]}
      />
      <Text variant="detail" bold color={color} style={styles.word}>
        {brand ? `${brand} ${label.toLowerCase()}` : label}
        {!!purpose && <Text variant="detail">{` ${purpose}`}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', gap: 6, flexShrink: 1 },
  dot: { width: DOT, height: DOT, borderRadius: 5, borderWidth: 1.5 },
  word: { flexShrink: 1 },
});
