import type { ProjectLead } from '@leads/contract/search/lead';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { useOpensBeside } from '../navigation/beside-detail';
import { ProjectRow } from '../projects/project-row';

/** Any more would push the day's news off a phone's screen. */
const SHOWN_AT_FIRST = 3;

export function DueSoon({ projects }: { projects: ProjectLead[] }): ReactElement | null {
  const opensBeside = useOpensBeside();
  const [showsAll, setShowsAll] = useState(false);
  if (projects.length === 0) return null;
  return (
    <Section title="Due in the next two weeks" note={String(projects.length)}>
      {projects.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((project) => (
        <ProjectRow
          key={project.id}
          project={project}
          {...opensBeside({ targetType: 'project', targetId: project.id })}
        />
      ))}
      {projects.length > SHOWN_AT_FIRST && (
        <Button
          label={showsAll ? 'Show fewer' : `Show ${projects.length - SHOWN_AT_FIRST} more`}
          variant="plain"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Section>
  );
}
