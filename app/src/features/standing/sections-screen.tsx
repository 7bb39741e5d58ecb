import type { Relation } from '@leads/contract/brands/routes';
import { brandMatcher } from '@leads/contract/reading/brand-match';
import { substitutionLabels } from '@leads/contract/reading/labels';
import type { ProjectSection } from '@leads/contract/standing/standing';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrands } from '../../api/brands';
import { useProject } from '../../api/catalogue';
import { useProjectStanding } from '../../api/standing';
import { Blank } from '../../ui/blank';
import { Checkbox } from '../../ui/checkbox';
import { joinFacts } from '../../ui/format/line';
import { useMargins } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { viewerHref } from '../documents/place';
import { linkTo } from '../navigation/links';
import { useRouteParams } from '../navigation/route-params';
import { listings, type Listing, type Maker } from './makers';
import { Naming, placeOf } from './naming';
import { PageRow } from './page-row';
import { sectionName } from './verdict';

export function SectionsScreen(): ReactElement {
  const { id, q = '' } = useRouteParams<{ id: string; q?: string }>();
  const skeleton = (
    <View style={useMargins()}>
      <Skeleton />
    </View>
  );
  return (
    <Screen
      title="Sections and manufacturers"
      subtitle={useProject(id).data?.title}
      parent={linkTo('project', id)}
    >
      <QueryView query={useProjectStanding(id)} skeleton={skeleton}>
        {({ sections }) => <Sections sections={sections} query={String(q)} />}
      </QueryView>
    </Screen>
  );
}

interface SectionsProps {
  sections: ProjectSection[];
  query: string;
}

function Sections({ sections, query }: SectionsProps): ReactElement {
  const [filter, setFilter] = useState(query);
  const [showsEmpty, setShowsEmpty] = useState(false);
  const column = [useMargins(), layout.column];
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  const brands = useBrands().data?.items ?? [];
  const relationOf = (printed: string): Relation | undefined =>
    brands.find((brand) => brandMatcher(brand).isNamedBy(printed))?.relation;
  const empty = sections.filter(({ manufacturers }) => manufacturers.length === 0).length;
  const rows = listings(sections, filter)
    .filter(({ makers }) => showsEmpty || filter !== '' || makers.length > 0)
    .flatMap((listing): (Listing | Maker)[] => [listing, ...listing.makers]);
  return (
    <>
      <View style={[column, layout.controls]}>
        <SearchField label="Section or manufacturer" value={filter} onChangeText={setFilter} />
        {empty > 0 && filter === '' && (
          <Checkbox
            label={`Sections that name nobody (${empty})`}
            checked={showsEmpty}
            onChange={setShowsEmpty}
          />
        )}
      </View>
      <LongList
        data={rows}
        getItemType={(row) => ('section' in row ? 'section' : 'maker')}
        renderItem={({ item }) => (
          <View style={column}>
            {'section' in item ? (
              <SectionLink section={item.section} />
            ) : (
              <MakerRow maker={item} relation={relationOf(item[0].printed)} />
            )}
          </View>
        )}
        ListEmptyComponent={
          <View style={column}>
            <Blank message="No manufacturer was found. Try searching inside the documents." />
          </View>
        }
        contentContainerStyle={{ paddingBottom }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

function SectionLink({ section }: { section: ProjectSection }): ReactElement {
  const styles = useStyles();
  const { number, title, isOurs, isReadable, substitutions, documentTitle, page } = section;
  return (
    <Touchable href={viewerHref(section)} style={styles.head}>
      <Text variant="label">{sectionName(number, title)}</Text>
      <Text variant="detail" color="quietInk">
        {joinFacts(
          isOurs && 'Your section',
          substitutionLabels[substitutions],
          !isReadable && 'Not read whole',
          `${documentTitle}, page ${page}`,
        )}
      </Text>
    </Touchable>
  );
}

function MakerRow({ maker, relation }: { maker: Maker; relation?: Relation }): ReactElement {
  const [first] = maker;
  const products = [...new Set(maker.map(({ product }) => product))];
  const note = joinFacts(
    relation && { ours: 'Your brand', competitor: 'Competitor' }[relation],
    ...products,
  );
  return (
    <PageRow
      place={placeOf(first)}
      statement={
        <Naming
          name={first.printed}
          standing={first.standing}
          relation={relation}
          evidence={maker}
        />
      }
    >
      {note !== '' && (
        <Text variant="detail" color="quietInk" numberOfLines={2}>
          {note}
        </Text>
      )}
    </PageRow>
  );
}

const layout = StyleSheet.create({
  column: { maxWidth: size.page },
  controls: { paddingTop: space.md },
});

const useStyles = themedStyles((colors) => ({
  head: {
    minHeight: size.target,
    marginTop: space.xl,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
}));
