import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUser } from '../../api/session';
import { useShares } from '../../api/shares';
import { Button } from '../../ui/button';
import { useGutter, useIsDesktop } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { size } from '../../ui/theme';
import { DetailPane } from '../search/detail-pane';
import { Members } from '../team-admin/members';
import { ShareList } from './share-list';

const LIST_WIDTH = 420;

const allViews = [
  { value: 'inbox', label: 'Inbox' },
  { value: 'sent', label: 'Sent' },
  { value: 'members', label: 'Members' },
] as const;

/** The view, and on the desktop the share opened beside it, live in the URL. */
export function TeamScreen(): ReactElement {
  const params = useLocalSearchParams<{ view?: string; open?: string }>();
  const route = useNavigation<{ setParams: (params: object) => void }>();
  const isDesktop = useIsDesktop();
  const room = useWindowDimensions().width - size.sidebar;
  const { isAdmin } = useUser();
  const views = allViews.filter(({ value }) => isAdmin || value !== 'members');
  const view = views.find(({ value }) => value === params.view)?.value ?? 'inbox';
  const box = view === 'sent' ? 'sent' : 'inbox';

  const shares = useShares(box);
  const opened = isDesktop ? shares.data?.items.find(({ id }) => id === params.open) : undefined;
  const open = (id: string | undefined): void => route.setParams({ open: id });

  return (
    <View style={styles.split}>
      <Screen
        title="Team"
        actions={<Button label="Spec share" variant="plain" href="/spec-share" />}
      >
        <View style={{ paddingHorizontal: useGutter() }}>
          <Segmented
            label="Show"
            options={views}
            value={view}
            onChange={(next) => route.setParams({ view: next, open: undefined })}
          />
        </View>
        {view === 'members' ? (
          <Members />
        ) : (
          <ShareList
            key={box}
            box={box}
            query={shares}
            beside={isDesktop ? { openId: opened?.id, onOpen: open } : undefined}
          />
        )}
      </Screen>
      {opened && (
        <DetailPane
          kind={opened.targetType}
          id={opened.targetId}
          width={Math.max(room - LIST_WIDTH, room / 2)}
          onClose={() => open(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ split: { flex: 1, flexDirection: 'row' } });
