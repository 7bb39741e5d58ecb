import { nameOf } from '@leads/contract/catalogue/target';
import { stageLabels, tradeLabels, type TargetType } from '@leads/contract/catalogue/vocabulary';
import { formatClockTime } from '@leads/contract/dates/calendar';
import type { Precision } from '@leads/contract/geography/distance';
import { formatSectionNumber } from '@leads/contract/reading/sections';
import { standingLabels } from '@leads/contract/standing/labels';
import type { StandingSummary } from '@leads/contract/standing/standing';
import type { ExportRow } from './rows';

type Cell = string | number | null | undefined;

export interface Column {
  header: string;
  /** The one kind of record that has it. */
  only?: TargetType;
  cell: (row: ExportRow) => Cell;
}

function only<Kind extends TargetType>(
  kind: Kind,
  header: string,
  cell: (row: Extract<ExportRow, { kind: Kind }>) => Cell,
): Column {
  const isOfKind = (row: ExportRow): row is Parameters<typeof cell>[0] => row.kind === kind;
  return { header, only: kind, cell: (row) => (isOfKind(row) ? cell(row) : null) };
}

function ofStanding(header: string, cell: (standing: StandingSummary) => Cell): Column {
  return only('project', header, ({ standing }) => standing && cell(standing));
}

const precisionLabels: Record<Precision, string> = {
  exact: 'Exact',
  street: 'Street',
  postal: 'Postal code',
  town: 'Town',
};

const columns: Column[] = [
  // Excel reads an id such as 00123 or 1E5 as a number. With its kind in front it stays whole.
  { header: 'Key', cell: ({ kind, id }) => `${kind}:${id}` },
  { header: 'Record type', cell: ({ kind }) => (kind === 'project' ? 'Project' : 'Company') },
  { header: 'ID', cell: ({ id }) => id },
  { header: 'Name', cell: nameOf },
  only('project', 'Stage', ({ stage }) => stageLabels[stage]),
  only('project', 'Building type', ({ buildingType }) => buildingType),
  only('project', 'Value from', ({ valueMin }) => valueMin),
  only('project', 'Value to', ({ valueMax }) => valueMax),
  only('project', 'Currency', ({ currency }) => currency),
  only('project', 'Bid date', ({ bidDate }) => bidDate),
  only('project', 'Bid time', ({ bidTime }) => bidTime && formatClockTime(bidTime)),
  ...(['owner', 'architect', 'general_contractor'] as const).map((role) =>
    only('project', tradeLabels[role], ({ firms }) => firms?.[role]),
  ),
  only('project', 'Documents', ({ documentCount }) => documentCount),
  // With a word in front, a spreadsheet keeps the leading zero of 08710.
  ofStanding('Section', ({ section }) => section && `Section ${formatSectionNumber(section)}`),
  ofStanding('Our brand', ({ ours }) => ours?.brand),
  ofStanding('Our standing', ({ ours }) => ours && standingLabels[ours.standing]),
  ofStanding('Competitor', ({ competitor }) => competitor?.brand),
  ofStanding(
    'Competitor standing',
    ({ competitor }) => competitor && standingLabels[competitor.standing],
  ),
  ofStanding('Substitutions', ({ isClosed, hadClosed }) =>
    isClosed ? 'Not allowed' : hadClosed ? 'Had closed before the bid moved' : null,
  ),
  ofStanding('Requests close', ({ closesOn }) => closesOn),
  only('company', 'Company type', ({ type }) => tradeLabels[type]),
  only('company', 'Phone', ({ phone }) => phone),
  only('company', 'Website', ({ website }) => website),
  only('company', 'Active projects', ({ activeProjectCount }) => activeProjectCount),
  { header: 'Address', cell: ({ address }) => address },
  { header: 'Town', cell: ({ town }) => town },
  { header: 'State or province', cell: ({ region }) => region },
  { header: 'Latitude', cell: ({ lat }) => lat },
  { header: 'Longitude', cell: ({ lon }) => lon },
  { header: 'Position', cell: ({ precision }) => precision && precisionLabels[precision] },
  { header: 'Updated (UTC)', cell: ({ updatedAt }) => updatedAt.slice(0, 16).replace('T', ' ') },
  { header: 'Link', cell: ({ link }) => link },
];

/** The columns of one kind of record, or of both. */
export function columnsOf(kind?: TargetType): Column[] {
  return columns.filter((column) => !kind || !column.only || column.only === kind);
}
