import type { CompanyProfile } from '@leads/contract/catalogue/records';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { useState, type ReactElement } from 'react';
import { useCompanyProjects, type CompanyProject } from '../../api/catalogue';
import { Blank } from '../../ui/blank';
import { formatCount } from '../../ui/format/count';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { ShowMore } from '../../ui/show-more';
import { Skeleton } from '../../ui/skeleton';
import { ProjectRow } from '../projects/project-row';

type State = 'active' | 'past';

function formatRoles({ roles }: CompanyProject): string {
  return roles.map((role) => tradeLabels[role]).join(', ');
}

export function CompanyProjects({ company }: { company: CompanyProfile }): ReactElement {
  const { activeProjectCount: active, pastProjectCount: past } = company;
  const [state, setState] = useState<State>(!active && past ? 'past' : 'active');
  return (
    <Section title="Projects">
      <Segmented
        label="Projects to show"
        options={[
          { value: 'active', label: `Active (${formatCount(active)})` },
          { value: 'past', label: `Past (${formatCount(past)})` },
        ]}
        value={state}
        onChange={setState}
      />
      <ProjectList id={company.id} state={state} />
    </Section>
  );
}

export function ProjectList({ id, state }: { id: string; state: State }): ReactElement {
  const query = useCompanyProjects(id, state);
  return (
    <>
      <QueryView query={query} skeleton={<Skeleton rows={2} />}>
        {(projects) =>
          projects.length === 0 ? (
            <Blank message={`No ${state} projects are listed.`} />
          ) : (
            projects.map((project) => (
              <ProjectRow key={project.id} project={project} note={formatRoles(project)} />
            ))
          )
        }
      </QueryView>
      <ShowMore query={query} />
    </>
  );
}
