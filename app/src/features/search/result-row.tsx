import type { SearchItem } from '@leads/contract/search/routes';
import { useMemo, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useIsOnline } from '../../api/online';
import { useUser } from '../../api/session';
import { describeDistance } from '../../ui/format/place';
import { insteadOfLink } from '../../ui/instead-of-link';
import { useGutter } from '../../ui/layout';
import { CompanyRow } from '../companies/company-row';
import { ProjectRow } from '../projects/project-row';
import { useRemember } from '../saved-searches/runs';
import { columnsFor, type Column } from './columns';
import { EvidenceRow } from './evidence-row';
import { TableRow } from './result-table';
import type { SearchState } from './search-state';

/** On the desktop: the room for a table, and the result shown beside it. */
export interface Table {
  width: number;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

interface Rows {
  columns: Column[];
  renderItem: (info: { item: SearchItem }) => ReactElement;
}

/** These stay the same while further pages load, so the rows already drawn are left alone. */
export function useResultRows(
  state: SearchState,
  table: Table | undefined,
  hasStandings: boolean,
): Rows {
  const gutter = useGutter();
  const isOnline = useIsOnline();
  const remember = useRemember();
  return useMemo(() => {
    const columns = table ? columnsFor(state, table.width - 2 * gutter, hasStandings) : [];
    const renderItem: Rows['renderItem'] = ({ item }) => (
      <View style={{ paddingHorizontal: gutter }}>
        <ResultRow
          item={item}
          columns={columns}
          phrase={state.filters.phrase}
          beside={table}
          onUse={() => isOnline && remember(state)}
        />
      </View>
    );
    return { columns, renderItem };
  }, [state, table, hasStandings, gutter, isOnline, remember]);
}

interface Props {
  item: SearchItem;
  /** None makes it a row of a list. */
  columns: Column[];
  phrase: string | undefined;
  beside: Table | undefined;
  onUse: () => void;
}

function ResultRow({ item, columns, phrase, beside, onUse }: Props): ReactElement {
  const { units } = useUser();
  const evidence = item.kind === 'project' ? item.evidence : undefined;
  const row = {
    selected: item.id === beside?.openId,
    continues: !!evidence,
    onPress(event: GestureResponderEvent) {
      onUse();
      if (beside) insteadOfLink(() => beside.onOpen(item.id))(event);
    },
  };
  const meters = item.distanceMeters;
  const note = meters === null ? undefined : describeDistance(meters, item.precision, units);
  return (
    <>
      {columns.length > 0 ? (
        <TableRow item={item} columns={columns} distance={note} {...row} />
      ) : item.kind === 'project' ? (
        <ProjectRow project={item} note={note} {...row} />
      ) : (
        <CompanyRow company={item} note={note} {...row} />
      )}
      {evidence && <EvidenceRow evidence={evidence} phrase={phrase} onPress={onUse} />}
    </>
  );
}
