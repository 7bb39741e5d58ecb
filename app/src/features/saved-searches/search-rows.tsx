import { limits } from '@leads/contract/limits';
import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import type { RecentSearch, SavedSearch } from '@leads/contract/saved-searches/routes';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { errorMessage } from '../../api/errors';
import { useIsOnline } from '../../api/online';
import { useDeleteSearch } from '../../api/saved-searches';
import { IconButton } from '../../ui/button';
import { formatCount } from '../../ui/format/count';
import { capitalised, joinFacts } from '../../ui/format/line';
import { formatRelativeInstant, formatTimeOf } from '../../ui/format/time';
import { SwipeToDelete } from '../../ui/swipe-to-delete';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useToday } from '../../ui/today';
import { Touchable } from '../../ui/touchable';
import { formatTotal } from '../search/total';
import { toState, useDescription } from './definition';
import { useRerun } from './runs';
import { SaveSheet } from './save-sheet';

interface RowProps {
  search: SearchDefinition;
  title: string;
  /** Beside the row's own button, since one cannot hold another. */
  button: ReactElement;
  children: ReactNode;
}

function SearchRow({ search, title, button, children }: RowProps): ReactElement {
  const styles = useStyles();
  const rerun = useRerun();
  return (
    <View style={styles.row}>
      <Touchable
        disabled={!useIsOnline()}
        onPress={() => rerun(toState(search))}
        style={styles.run}
      >
        <Text bold numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" color="quietInk" numberOfLines={2}>
          {children}
        </Text>
      </Touchable>
      {button}
    </View>
  );
}

export function RecentRow({ entry }: { entry: RecentSearch }): ReactElement {
  const today = useToday();
  const { id, search, lastCount, lastRunAt } = entry;
  const description = useDescription(search);
  const remove = useDeleteSearch((error) => showToast(errorMessage(error)));
  const isOnline = useIsOnline();
  const title = search.query || description.whole;
  const total = Math.min(lastCount, limits.exactTotal);
  const label = `Delete recent search: ${title}`;
  return (
    <SwipeToDelete onDelete={() => remove(id)}>
      <SearchRow
        search={search}
        title={title}
        button={
          <IconButton label={label} icon={X} disabled={!isOnline} onPress={() => remove(id)} />
        }
      >
        {joinFacts(
          search.query && description.filters,
          formatTotal(search.kind, { total, totalIsCapped: lastCount > total }),
          `${capitalised(formatRelativeInstant(lastRunAt, today))}, ${formatTimeOf(lastRunAt)}`,
        )}
      </SearchRow>
    </SwipeToDelete>
  );
}

export function SavedRow({ entry }: { entry: SavedSearch }): ReactElement {
  const { search, name, alertsOn, newCount } = entry;
  const description = useDescription(search).whole;
  const [isEditing, setIsEditing] = useState(false);
  const isOnline = useIsOnline();
  const label = `Edit saved search: ${name}`;
  return (
    <>
      <SearchRow
        search={search}
        title={name}
        button={
          <IconButton
            label={label}
            icon={Pencil}
            disabled={!isOnline}
            onPress={() => setIsEditing(true)}
          />
        }
      >
        {newCount > 0 && (
          <Text variant="detail" color="accent" bold>
            {formatCount(newCount)} new{' · '}
          </Text>
        )}
        {joinFacts(alertsOn ? 'Alerts on' : 'Alerts off', description !== name && description)}
      </SearchRow>
      {isEditing && <SaveSheet entry={entry} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  run: { flex: 1, marginLeft: -space.sm, padding: space.sm, userSelect: 'none' },
}));
