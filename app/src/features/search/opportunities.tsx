import {
  opportunity,
  opportunityLabels,
  type Opportunity,
} from '@leads/contract/search/document-filters';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { useIsDesktop } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRerun } from '../saved-searches/runs';
import { useHasBrand } from './has-brand';

const advice: Record<Opportunity, string> = {
  specified: 'Get your price to the bidders',
  competitor: 'Ask for approval before requests close',
  unnamed: 'Be the first name the architect hears',
};

/** The ready-made views. They need the team's brands, so without any they lead to that list. */
export function Opportunities(): ReactElement {
  const needsBrands = useHasBrand('ours') === false;
  const isDesktop = useIsDesktop();
  const rerun = useRerun();
  const opens = (view: Opportunity) =>
    needsBrands
      ? { href: '/products' }
      : { onPress: () => rerun({ kind: 'project', query: '', filters: { opportunity: view } }) };
  return (
    <Section title="Find work" note={needsBrands ? 'Add your products first' : undefined}>
      <View role="group" aria-label="Find work" style={styles.views}>
        {opportunity.options.map((view) => (
          <View key={view} style={styles.view}>
            <Row
              {...opens(view)}
              trailing={<Icon glyph={ChevronRight} size={16} color="quietInk" />}
            >
              <Text bold>{opportunityLabels[view]}</Text>
              {isDesktop && (
                <Text variant="detail" color="quietInk">
                  {advice[view]}
                </Text>
              )}
            </Row>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl, marginBottom: space.md },
  view: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
