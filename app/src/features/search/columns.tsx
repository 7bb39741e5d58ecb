import type { Units } from '@leads/contract/accounts/account';
import { formatValueRange } from '@leads/contract/catalogue/money';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { formatDate } from '@leads/contract/dates/calendar';
import type { SearchSort } from '@leads/contract/search/request';
import type { SearchItem } from '@leads/contract/search/routes';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format/count';
import { capitalised } from '../../ui/format/line';
import { formatDistance } from '../../ui/format/place';
import { formatRelativeInstant, today } from '../../ui/format/time';
import { Text } from '../../ui/text';
import { bidStatus } from '../projects/bid-status';
import { StageMark } from '../projects/stage-mark';
import { hasCentre, type SearchState } from './search-state';

export interface Column {
  title: string;
  width: number;
  sort?: SearchSort;
  isFigure?: boolean;
  cell: (item: SearchItem, units: Units) => ReactElement | string | null | false;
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
  cell(item) {
    if (item.kind !== 'project' || !item.bidDate) return null;
    const bid = bidStatus(item);
    return (
      <Text variant="detail" bold={bid?.isUrgent} color={bid?.color ?? 'quietInk'}>
        {bid?.isCountdown ? bid.text : formatDate(item.bidDate, today())}
      </Text>
    );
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
  cell: ({ distanceMeters }, units) =>
    distanceMeters !== null && formatDistance(distanceMeters, units),
};

const updated: Column = {
  title: 'Updated',
  width: 112,
  sort: 'updated',
  isFigure: true,
  cell: (item) => (
    <Text variant="detail" color="quietInk">
      {capitalised(formatRelativeInstant(item.updatedAt))}
    </Text>
  ),
};

/** The columns that fit beside the names. None, where a list would serve better. */
export function columnsFor(state: SearchState, tableWidth: number): Column[] {
  const [essential, optional] =
    state.kind === 'project'
      ? [[stage, value, bidDate], [documents]]
      : [[trade, activeProjects], []];
  const all = [...essential, ...(hasCentre(state) ? [distance] : []), ...optional, updated];
  const byImportance = [...essential, ...all.filter(({ sort }) => sort), ...optional];
  let room = tableWidth - NAME_WIDTH;
  const fitting = [...new Set(byImportance)].filter(({ width }) => (room -= width) >= 0);
  return fitting.length < essential.length ? [] : all.filter((column) => fitting.includes(column));
}
