import type { CompanySummary, ProjectSummary } from '@leads/contract/catalogue/records';
import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import type { ReactElement } from 'react';
import { useUser } from '../../api/session';
import { describeDistance } from '../../ui/format/place';
import type { RowProps } from '../../ui/row';
import { CompanyRow } from '../companies/company-row';
import { ProjectRow } from '../projects/project-row';

interface Props extends RowProps {
  record: ProjectSummary | CompanySummary;
  centre: Point | undefined;
}

export function RecordRow({ record, centre, ...row }: Props): ReactElement {
  const { units } = useUser();
  const { lat, lon, precision } = record;
  const note =
    centre && lat !== null && lon !== null
      ? describeDistance(distanceMeters(centre, { lat, lon }), precision, units)
      : undefined;
  return record.kind === 'project' ? (
    <ProjectRow project={record} note={note} {...row} />
  ) : (
    <CompanyRow company={record} note={note} {...row} />
  );
}
