import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsDesktop } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { size } from '../../ui/theme';
import { ViewSwitch } from '../map/view-switch';
import { useRouteParams, useSetRouteParams } from '../navigation/route-params';
import { DetailPane } from './detail-pane';
import { SearchActions } from './search-actions';
import { SearchBody } from './search-body';
import { SearchControls } from './search-controls';
import { parseParams, toParams } from './search-params';
import type { SearchState } from './search-state';

const PANE = { share: 0.38, least: 360, most: 640 };

/** The search, and on the desktop the result chosen from it, live in the URL and nowhere else. */
export function SearchScreen(): ReactElement {
  const params = useRouteParams<{ open?: string }>();
  const setParams = useSetRouteParams();
  const state = parseParams(params);
  const isDesktop = useIsDesktop();
  const room = useWindowDimensions().width - size.sidebar;

  const openId = isDesktop ? params.open : undefined;
  const open = (id: string | undefined): void => setParams({ open: id });
  const change = (next: SearchState): void =>
    setParams({ ...toParams(next), open: next.kind === state.kind ? openId : undefined });
  const paneWidth = Math.round(Math.min(PANE.most, Math.max(PANE.least, room * PANE.share)));
  const table = { width: openId ? room - paneWidth : room, openId, onOpen: open };

  return (
    <View style={styles.split}>
      <Screen
        title="Search"
        documentTitle={state.query ? `${state.query} · Search` : undefined}
        actions={
          <>
            <SearchActions state={state} />
            <ViewSwitch
              isMap={state.view === 'map'}
              onChange={(isMap) => change({ ...state, view: isMap ? 'map' : undefined })}
            />
          </>
        }
      >
        <SearchControls state={state} onChange={change} />
        <SearchBody state={state} onChange={change} table={isDesktop ? table : undefined} />
      </Screen>
      {!!openId && (
        <DetailPane
          kind={state.kind}
          id={openId}
          width={paneWidth}
          onClose={() => open(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ split: { flex: 1, flexDirection: 'row' } });
