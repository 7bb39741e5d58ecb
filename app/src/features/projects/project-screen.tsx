import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useProject } from '../../api/catalogue';
import { Screen } from '../../ui/screen';
import { ProjectDetails } from './project-details';

export function ProjectScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Project" documentTitle={useProject(id).data?.title} parent="/search">
      <ProjectDetails id={id} />
    </Screen>
  );
}
