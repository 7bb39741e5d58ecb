import type { ProjectLead } from '@leads/contract/search/lead';
import type { ReactElement } from 'react';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Row, type RowProps } from '../../ui/row';
import { Text } from '../../ui/text';
import { linkTo } from '../navigation/links';
import { KeyFacts } from './key-facts';
import { StandingLines } from './standing-lines';

interface Props extends RowProps {
  project: ProjectLead;
  /** Leads the last line: a distance, or a firm's role. */
  note?: string;
}

export function ProjectRow({ project, note, ...row }: Props): ReactElement {
  const last = joinFacts(note, project.buildingType, formatTown(project));
  return (
    <Row href={linkTo('project', project.id)} trailing={null} {...row}>
      <Text variant="name" numberOfLines={2}>
        {project.title}
      </Text>
      <KeyFacts project={project} />
      {!!last && (
        <Text variant="detail" color="quietInk" numberOfLines={1}>
          {last}
        </Text>
      )}
      {project.standing && <StandingLines standing={project.standing} />}
    </Row>
  );
}
