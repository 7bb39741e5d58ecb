import { ranking as rankingShape, type Ranking } from '@leads/contract/spec-share/routes';
import { regionNames } from '@leads/places/regions';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrands } from '../../api/brands';
import { useRankedFirms, type RankedFirms } from '../../api/spec-share';
import { Button } from '../../ui/button';
import { ChoiceButton } from '../../ui/choice-button';
import { EmptyState } from '../../ui/empty-state';
import { plural } from '../../ui/format/count';
import { QueryView } from '../../ui/query-view';
import { Page, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { ShowMore } from '../../ui/show-more';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { BesideDetail, useOpensBeside } from '../navigation/beside-detail';
import { useRouteParams, useSetRouteParams } from '../navigation/route-params';
import { ApplyingNotice } from './applying-notice';
import { RankedRow } from './ranked-row';

const orders = [
  { value: 'missed', label: 'Most to win' },
  { value: 'lowest', label: 'Lowest share' },
  { value: 'highest', label: 'Highest share' },
] as const;

const types = [
  { value: 'architect', label: 'Architects' },
  { value: 'engineer', label: 'Engineers' },
  { value: 'owner', label: 'Owners' },
] as const;

const headings: Record<Ranking['order'], string> = {
  missed: 'Most projects without us first',
  lowest: 'Least often named first',
  highest: 'Most often named first',
};

/** The choices, and on the desktop the firm opened beside the list, live in the URL. */
export function RankingScreen(): ReactElement {
  const hasNoBrands = useBrands().data?.items.every(({ relation }) => relation !== 'ours');
  return (
    <BesideDetail>
      <Screen title="Spec share" parent="/team">
        <Page>{hasNoBrands ? <NoBrands /> : <Ranked />}</Page>
      </Screen>
    </BesideDetail>
  );
}

function NoBrands(): ReactElement {
  return (
    <EmptyState
      icon={ChartBar}
      title="Which architects specify you?"
      message="List your brands and competitors, and firms are ranked by how often they name you."
      action={<Button label="Add your brands" variant="filled" href="/products" />}
    />
  );
}

function Ranked(): ReactElement {
  const ranking = rankingShape.safeParse(useRouteParams()).data ?? rankingShape.parse({});
  const setParams = useSetRouteParams<Ranking>();
  const query = useRankedFirms(ranking);
  const regions = [...new Set([...(query.data?.regions ?? []), ranking.region ?? []].flat())];
  return (
    <>
      <View style={styles.controls}>
        <Segmented
          label="Order"
          options={orders}
          value={ranking.order}
          onChange={(order) => setParams({ order })}
        />
        <View style={styles.filters}>
          <ChoiceButton
            title="Type of firm"
            options={types}
            value={ranking.type}
            onChange={(type) => setParams({ type })}
          />
          <ChoiceButton
            title="State or province"
            options={[
              { value: '', label: 'Everywhere' },
              ...regions.map((value) => ({ value, label: regionNames[value] ?? value })),
            ]}
            value={ranking.region ?? ''}
            onChange={(region) => setParams({ region: region || undefined })}
          />
        </View>
      </View>
      <ApplyingNotice />
      <QueryView query={query}>{(firms) => <Firms {...firms} order={ranking.order} />}</QueryView>
      <ShowMore query={query} />
    </>
  );
}

function Firms({ items, total, order }: RankedFirms & Pick<Ranking, 'order'>): ReactElement {
  const opensBeside = useOpensBeside();
  if (total === 0) {
    return (
      <EmptyState
        icon={ChartBar}
        title="No firms to rank here"
        message="A firm is ranked once one of its projects has a readable section of yours. Try another type or place, or add sections."
        action={<Button label="Our products" href="/products" />}
      />
    );
  }
  return (
    <Section title={headings[order]} note={plural(total, 'firm')}>
      <Text variant="detail" color="quietInk" style={styles.basis}>
        How often we and the leading competitor are named, in projects with a readable section of
        ours. The solid part is basis of design.
      </Text>
      {items.map((firm) => (
        <RankedRow
          key={firm.id}
          firm={firm}
          {...opensBeside({ targetType: 'company', targetId: firm.id })}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xl,
    rowGap: space.md,
    paddingTop: space.sm,
  },
  filters: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.sm },
  basis: { paddingVertical: space.sm },
});
