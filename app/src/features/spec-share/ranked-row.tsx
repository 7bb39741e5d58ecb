import type { Relation } from '@leads/contract/brands/routes';
import type { RankedFirm, Share } from '@leads/contract/spec-share/routes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Row, type RowProps } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { linkTo } from '../navigation/links';
import { ShareBar } from './share-bar';
import { formatOutOf, formatPercent } from './wording';

interface SideProps {
  name: string;
  relation: Relation;
  counts: Share['ours'];
  projects: number;
}

function Side({ name, relation, counts, projects }: SideProps): ReactElement {
  const { named, basisOfDesign } = counts;
  return (
    <View style={styles.side}>
      <View style={styles.words}>
        <Text variant="detail" bold numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="detail" bold>
          {formatPercent(named, projects)}
        </Text>
      </View>
      <ShareBar counts={counts} projects={projects} relation={relation} />
      <Text variant="detail" color="quietInk">
        {joinFacts(
          formatOutOf(named, projects),
          basisOfDesign > 0 && `${formatCount(basisOfDesign)} as basis`,
        )}
      </Text>
    </View>
  );
}

/** Our share of a firm's projects, beside that of the competitor it names most. */
export function RankedRow({ firm, ...row }: RowProps & { firm: RankedFirm }): ReactElement {
  const { ours, leader, projects } = firm;
  return (
    <Row href={linkTo('company', firm.id)} trailing={null} {...row}>
      <View style={styles.row}>
        <View style={styles.firm}>
          <Text variant="name" numberOfLines={2}>
            {firm.name}
          </Text>
          <Text variant="detail" color="quietInk" numberOfLines={1}>
            {formatTown(firm)}
          </Text>
        </View>
        <View style={styles.sides}>
          <Side name="Us" relation="ours" counts={ours} projects={projects} />
          {leader ? (
            <Side name={leader.brand} relation="competitor" counts={leader} projects={projects} />
          ) : (
            <Text variant="detail" color="quietInk" style={styles.side}>
              None of your competitors
            </Text>
          )}
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.xs },
  firm: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: 2 },
  sides: { flexGrow: 2, flexShrink: 1, flexBasis: 320, flexDirection: 'row', gap: space.xl },
  side: { flex: 1, gap: 2 },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
