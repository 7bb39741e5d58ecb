import type { ReactElement } from 'react';
import { useProject } from '../../api/catalogue';
import { Screen } from '../../ui/screen';
import { useRouteParams } from '../navigation/route-params';
import { ProjectDetails } from './project-details';

export function ProjectScreen(): ReactElement {
  const { id } = useRouteParams<{ id: string }>();
  return (
    <Screen title="Project" name={useProject(id).data?.title} parent="/search">
      <ProjectDetails id={id} />
    </Screen>
  );
}
