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

export function RecordRow({ record, centre, ...row }: Props): ReactElement {
  const { units } = useUser();
  const { lat, lon } = record;
  const isPlaced = centre && lat !== null && lon !== null;
  const note = isPlaced ? formatDistance(distanceMeters(centre, { lat, lon }), units) : undefined;
  return record.kind === 'project' ? (
    <ProjectRow project={record} note={note} {...row} />
  ) : (
    <CompanyRow company={record} note={note} {...row} />
  );
}
