import { nameOf } from '@leads/contract/catalogue/target';
import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Follow } from '@leads/contract/follows/routes';
import { limits } from '@leads/contract/limits';
import { fold } from '@leads/contract/text/tokens';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useChangeFollow, useFollows } from '../../api/follows';
import { Blank } from '../../ui/blank';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { joinFacts } from '../../ui/format/line';
import { useMargins } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Segmented } from '../../ui/segmented';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { ExportFollows } from '../exports/export-buttons';
import { BesideDetail } from '../navigation/beside-detail';
import { explainFailure } from './failure';
import { FollowRow } from './follow-row';

const WORTH_FILTERING = 12;
const kinds = [
  { value: 'project', name: 'Projects' },
  { value: 'company', name: 'Companies' },
] as const;

export function FollowingScreen(): ReactElement {
  const follows = useFollows();
  const skeleton = (
    <View style={useMargins()}>
      <Skeleton />
    </View>
  );
  return (
    <BesideDetail>
      <Screen title="Following" parent="/" actions={<ExportFollows />}>
        <QueryView query={follows} skeleton={skeleton}>
          {(items) => (items.length > 0 ? <Follows follows={items} /> : <NoFollows />)}
        </QueryView>
      </Screen>
    </BesideDetail>
  );
}

function NoFollows(): ReactElement {
  return (
    <EmptyState
      icon={Star}
      title="You follow nothing yet"
      message="Open a project or a company and choose Follow."
      action={<Button label="Search" variant="filled" href="/search" />}
    />
  );
}

function Follows({ follows }: { follows: Follow[] }): ReactElement {
  const ofKind = (kind: TargetType): Follow[] => follows.filter((each) => each.targetType === kind);
  const [kind, setKind] = useState<TargetType>(ofKind('project').length ? 'project' : 'company');
  const [filter, setFilter] = useState('');
  const change = useChangeFollow(explainFailure);
  const margins = useMargins();
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  const matches = ofKind(kind).filter(({ target }) =>
    fold(joinFacts(nameOf(target), target.town)).includes(fold(filter)),
  );

  function unfollow({ target }: Follow): void {
    change({ target, isFollowed: false });
    const undo = { label: 'Undo', onPress: () => change({ target, isFollowed: true }) };
    showToast(`Unfollowed ${nameOf(target)}`, undo);
  }

  return (
    <>
      <View style={[margins, styles.controls]}>
        <View style={styles.kinds}>
          <Segmented
            label="Show"
            options={kinds.map(({ value, name }) => ({
              value,
              label: `${name} (${ofKind(value).length})`,
            }))}
            value={kind}
            onChange={setKind}
          />
          <Text variant="detail" color="quietInk">
            {follows.length} of {limits.follows}
          </Text>
        </View>
        {(follows.length >= WORTH_FILTERING || filter !== '') && (
          <SearchField label="Filter by name or town" value={filter} onChangeText={setFilter} />
        )}
      </View>
      <LongList
        key={kind}
        data={matches}
        keyExtractor={({ targetId }) => targetId}
        renderItem={({ item }) => (
          <View style={margins}>
            <FollowRow follow={item} onUnfollow={() => unfollow(item)} />
          </View>
        )}
        ListEmptyComponent={
          <View style={margins}>
            <Blank
              message={filter ? 'None match. Try fewer letters.' : `Open a ${kind} to follow it.`}
            />
          </View>
        }
        contentContainerStyle={{ paddingBottom }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.md, paddingVertical: space.xs },
  kinds: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
