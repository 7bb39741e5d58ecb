import type { Brand, Relation } from '@leads/contract/brands/routes';
import { brandMatcher } from '@leads/contract/reading/brand-match';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useBrands,
  useSaveBrand,
  useSuggestions,
  type BrandDraft,
  type BrandList,
} from '../../api/brands';
import { errorMessage } from '../../api/errors';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { EmptyState } from '../../ui/empty-state';
import { joinFacts } from '../../ui/format/line';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/row';
import { Page, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Opportunities } from '../search/opportunities';
import { BrandSheet } from './brand-sheet';
import { Offers } from './offers';

function blank(relation: Relation): BrandDraft {
  return { name: '', relation, aliases: [], sections: [] };
}

export function ProductsScreen(): ReactElement {
  const brands = useBrands();
  const [editing, setEditing] = useState<BrandDraft>();
  const start = (
    <EmptyState
      icon={Package}
      title="What do you sell?"
      message="Each specification will then say if you are in it, who is there instead, and how long you have to change that."
      action={
        <Button label="Add a brand" variant="filled" onPress={() => setEditing(blank('ours'))} />
      }
    />
  );
  return (
    <Screen title="Our products" parent="/settings">
      <Page wide>
        <QueryView query={brands}>
          {(list) => (list.items.length > 0 ? <Lists list={list} onEdit={setEditing} /> : start)}
        </QueryView>
      </Page>
      {editing && (
        <BrandSheet
          brand={editing}
          listed={brands.data?.items ?? []}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

interface ListsProps {
  list: BrandList;
  onEdit: (brand: BrandDraft) => void;
}

function Lists({ list: { items, isApplying }, onEdit }: ListsProps): ReactElement {
  const of = (relation: Relation): Brand[] => items.filter((one) => one.relation === relation);
  const column = (relation: Relation, title: string, add: string): ReactElement => (
    <Section title={title}>
      {of(relation).map((brand) => (
        <BrandRow key={brand.id} brand={brand} onPress={() => onEdit(brand)} />
      ))}
      <Button label={add} icon={Plus} onPress={() => onEdit(blank(relation))} style={styles.add} />
    </Section>
  );
  return (
    <>
      <Text
        variant="detail"
        color={isApplying ? 'info' : 'quietInk'}
        role="status"
        style={styles.status}
      >
        {isApplying
          ? 'Applying your changes to the documents already loaded…'
          : 'Shared by your team, and applied to every document.'}
      </Text>
      <Columns
        first={column('ours', 'Our brands', 'Add a brand')}
        second={
          <>
            {column('competitor', 'Competitors', 'Add a competitor')}
            {of('ours').map((brand) => (
              <Rivals key={brand.id} brand={brand} listed={items} />
            ))}
          </>
        }
      />
      {of('ours').length > 0 && <Opportunities />}
    </>
  );
}

function BrandRow({ brand, onPress }: { brand: Brand; onPress: () => void }): ReactElement {
  const { name, sections, aliases } = brand;
  const edit = (
    <Text variant="label" color="accent">
      Edit
    </Text>
  );
  return (
    <Row onPress={onPress} trailing={edit}>
      <Text variant="name">{name}</Text>
      <Text variant="detail" color="quietInk" numberOfLines={3}>
        {joinFacts(
          sections.join(', ') || 'All your sections',
          aliases.length > 0 && `Also ${aliases.join(', ')}`,
        )}
      </Text>
    </Row>
  );
}

function Rivals({ brand, listed }: { brand: Brand; listed: Brand[] }): ReactElement {
  const competitors = useSuggestions(brand).data?.competitors ?? [];
  const save = useSaveBrand();
  const matchers = listed.map(brandMatcher);
  const take = (name: string): void =>
    void save
      .mutateAsync({ ...blank('competitor'), name })
      .catch((error: unknown) => showToast(errorMessage(error)));
  return (
    <Offers
      title={`Named in ${brand.name}’s sections`}
      offers={competitors
        .filter(({ name }) => !matchers.some((matcher) => matcher.isNamedBy(name)))
        .map(({ name, projects }) => ({ value: name, label: name, projects }))}
      onTake={take}
    />
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: space.lg },
  add: { alignSelf: 'flex-start', marginTop: space.md },
});
