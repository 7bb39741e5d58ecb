import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { errorMessage, hasCode } from '../../api/errors';
import { useFollows } from '../../api/follows';
import { useFeed } from '../../api/updates';
import { Button, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { BesideDetail } from '../navigation/beside-detail';
import { Feed } from './feed';
import { Prospects } from './prospects';

export function TodayScreen(): ReactElement {
  const feed = useFeed();
  const follows = useFollows();
  // Not `isRefetching`, which would pull the list down whenever the socket reports a change.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const [{ error }] = await Promise.all([feed.refetch(), follows.refetch()]);
    setIsRefreshing(false);
    if (hasCode(error, 'unreachable', 'internal', 'unexpected')) showToast(errorMessage(error));
  }

  const count = follows.data?.length ?? 0;
  const actions = (
    <>
      {count > 0 && <Button label={`Following (${count})`} variant="plain" href="/following" />}
      <IconButton
        label="Refresh"
        icon={RefreshCw}
        aria-busy={isRefreshing}
        onPress={() => void refresh()}
        style={[styles.refresh, isRefreshing && styles.busy]}
      />
    </>
  );
  return (
    <BesideDetail otherwise={<Prospects />}>
      <Screen title="Today" actions={actions}>
        <Feed isRefreshing={isRefreshing} onRefresh={() => void refresh()} />
      </Screen>
    </BesideDetail>
  );
}

const styles = StyleSheet.create({ refresh: { marginRight: -space.xs }, busy: { opacity: 0.4 } });
