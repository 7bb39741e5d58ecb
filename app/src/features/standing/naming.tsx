import type { Relation } from '@leads/contract/brands/routes';
import type { Evidence, Standing } from '@leads/contract/standing/standing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import type { Place } from '../documents/place';
import { namedFor } from './purpose';
import { StandingMark } from './standing-mark';

/** The name is looked for as the page spells it. */
export function placeOf({ documentId, page, printed }: Evidence): Place {
  return { documentId, page, query: printed };
}

interface Props {
  name: string;
  standing: Standing;
  relation: Relation | undefined;
  evidence: Evidence[];
}

/** "Firestone ● Listed for polyisocyanurate insulation", on one line where it fits. */
export function Naming({ name, standing, relation, evidence }: Props): ReactElement {
  const purpose = namedFor(evidence.filter((one) => one.standing === standing));
  return (
    <View style={styles.naming}>
      <Text variant="name" style={styles.shrink}>
        {name}
      </Text>
      <StandingMark standing={standing} relation={relation} purpose={purpose} />
    </View>
  );
}

const styles = StyleSheet.create({
  naming: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  shrink: { flexShrink: 1 },
});
