import type { Units } from '@leads/contract/accounts/account';
import type { CompanySummary, ProjectSummary } from '@leads/contract/catalogue/records';
import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import type { ReactElement } from 'react';
import { useUser } from '../../api/session';
import { formatDistance } from '../../ui/format/place';
import type { RowProps } from '../../ui/row';
import { CompanyRow } from '../companies/company-row';
import { ProjectRow } from '../projects/project-row';

interface Props extends RowProps {
  record: ProjectSummary | CompanySummary;
  centre: Point | undefined;
}

/** Nearer than this, a guessed position and a typed place are the same guess. */
const SAME_GUESS_METERS = 100;

function describeDistance(
  { lat, lon, precision }: Props['record'],
  centre: Point,
  units: Units,
): string | undefined {
  if (lat === null || lon === null) return undefined;
  const meters = distanceMeters(centre, { lat, lon });
  if (precision === 'exact') return formatDistance(meters, units);
  return meters < SAME_GUESS_METERS ? 'In the area' : `About ${formatDistance(meters, units)}`;
}

export function RecordRow({ record, centre, ...row }: Props): ReactElement {
  const { units } = useUser();
  const note = centre && describeDistance(record, centre, units);
  return record.kind === 'project' ? (
    <ProjectRow project={record} note={note} {...row} />
  ) : (
    <CompanyRow company={record} note={note} {...row} />
  );
}
