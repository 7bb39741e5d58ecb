import type { Units } from '@leads/contract/accounts/account';
import { formatValueRange } from '@leads/contract/catalogue/money';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { formatDate } from '@leads/contract/dates/calendar';
import type { SearchSort } from '@leads/contract/search/request';
import type { SearchItem } from '@leads/contract/search/routes';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format/count';
import { capitalised } from '../../ui/format/line';
import { describeDistance } from '../../ui/format/place';
import { formatRelativeInstant } from '../../ui/format/time';
import { Text } from '../../ui/text';
import { bidStatus } from '../projects/bid-status';
import { closingStatus } from '../projects/closing-status';
import { StageMark } from '../projects/stage-mark';
import { StandingMarks } from '../projects/standing-lines';
import { hasCentre, sortChoices, type SearchState } from './search-state';

export interface Column {
  title: string;
  width: number;
  sort?: SearchSort;
  isFigure?: boolean;
  cell: (
    item: SearchItem,
    viewer: { units: Units; today: string },
  ) => ReactElement | string | null | false;
}

/** The first column, of names, takes the rest, and at least this. */
const NAME_WIDTH = 280;

const stage: Column = {
  title: 'Stage',
  width: 116,
  cell: (item) => item.kind === 'project' && <StageMark stage={item.stage} />,
};

const value: Column = {
  title: 'Value',
  width: 132,
  sort: 'value',
  isFigure: true,
  cell: (item) => item.kind === 'project' && formatValueRange(item),
};

const bidDate: Column = {
  title: 'Bid date',
  width: 132,
  sort: 'bidDate',
  isFigure: true,
  cell(item, { today }) {
    if (item.kind !== 'project' || !item.bidDate) return null;
    const bid = bidStatus(item, today);
    return (
      <Text variant="detail" bold={bid?.isUrgent} color={bid?.color ?? 'quietInk'}>
        {bid?.isCountdown ? bid.text : formatDate(item.bidDate, today)}
      </Text>
    );
  },
};

export const standing: Column = {
  title: 'Standing',
  width: 232,
  cell: (item) =>
    item.kind === 'project' && !!item.standing && <StandingMarks standing={item.standing} />,
};

const closing: Column = {
  title: 'Requests close',
  width: 152,
  isFigure: true,
  cell(item, { today }) {
    const status = item.kind === 'project' && item.standing && closingStatus(item.standing, today);
    return status ? (
      <Text variant="detail" bold={status.isUrgent} color={status.color}>
        {capitalised(status.short)}
      </Text>
    ) : null;
  },
};

const documents: Column = {
  title: 'Documents',
  width: 112,
  isFigure: true,
  cell: (item) =>
    item.kind === 'project' && item.documentCount > 0 && formatCount(item.documentCount),
};

const trade: Column = {
  title: 'Type',
  width: 160,
  cell: (item) => item.kind === 'company' && tradeLabels[item.type],
};

const activeProjects: Column = {
  title: 'Active projects',
  width: 140,
  isFigure: true,
  cell: (item) => item.kind === 'company' && formatCount(item.activeProjectCount),
};

const distance: Column = {
  title: 'Distance',
  width: 108,
  sort: 'distance',
  isFigure: true,
  cell: ({ distanceMeters, precision }, { units }) =>
    distanceMeters !== null && describeDistance(distanceMeters, precision, units),
};

const updated: Column = {
  title: 'Updated',
  width: 112,
  sort: 'updated',
  isFigure: true,
  cell: (item, { today }) => (
    <Text variant="detail" color="quietInk">
      {capitalised(formatRelativeInstant(item.updatedAt, today))}
    </Text>
  ),
};

/** Without room for both its columns, the standing goes under the name. */
function projectColumns(state: SearchState, room: number, hasStandings: boolean): Column[] {
  const basics = [stage, value, bidDate];
  const sort = sortChoices(state).find((choice) => choice === 'deadline');
  const all = [standing, ...basics, { ...closing, sort }];
  return hasStandings && all.reduce((sum, { width }) => sum + width, 0) <= room ? all : basics;
}

/** The columns that fit beside the names. None, where a list would serve better. */
export function columnsFor(
  state: SearchState,
  tableWidth: number,
  hasStandings: boolean,
): Column[] {
  let room = tableWidth - NAME_WIDTH;
  const [essential, optional] =
    state.kind === 'project'
      ? [projectColumns(state, room, hasStandings), [documents]]
      : [[trade, activeProjects], []];
  const all = [...essential, ...(hasCentre(state) ? [distance] : []), ...optional, updated];
  const byImportance = [...essential, ...all.filter(({ sort }) => sort), ...optional];
  const fitting = [...new Set(byImportance)].filter(({ width }) => (room -= width) >= 0);
  return fitting.length < essential.length ? [] : all.filter((column) => fitting.includes(column));
}
