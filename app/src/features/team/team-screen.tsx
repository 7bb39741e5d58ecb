import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUser } from '../../api/session';
import { Button } from '../../ui/button';
import { useGutter, useIsDesktop } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { BesideDetail } from '../navigation/beside-detail';
import { useRouteParams, useSetRouteParams } from '../navigation/route-params';
import { Members } from '../team-admin/members';
import { ShareList } from './share-list';

const allViews = [
  { value: 'inbox', label: 'Inbox' },
  { value: 'sent', label: 'Sent' },
  { value: 'members', label: 'Members' },
] as const;

/** The view, and on the desktop what is opened beside it, live in the URL. */
export function TeamScreen(): ReactElement {
  const params = useRouteParams<{ view?: string }>();
  const setParams = useSetRouteParams();
  const isDesktop = useIsDesktop();
  const { isAdmin } = useUser();
  const views = allViews.filter(({ value }) => isAdmin || value !== 'members');
  const view = views.find(({ value }) => value === params.view)?.value ?? 'inbox';
  const box = view === 'sent' ? 'sent' : 'inbox';

  return (
    <BesideDetail>
      <Screen
        title="Team"
        actions={!isDesktop && <Button label="Spec share" variant="plain" href="/spec-share" />}
      >
        <View style={{ paddingHorizontal: useGutter() }}>
          <Segmented
            label="Show"
            options={views}
            value={view}
            onChange={(next) => setParams({ view: next, kind: undefined, open: undefined })}
          />
        </View>
        {view === 'members' ? <Members /> : <ShareList key={box} box={box} />}
      </Screen>
    </BesideDetail>
  );
}
