import type { CompanyProfile } from '@leads/contract/catalogue/records';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { useState, type ReactElement } from 'react';
import { useCompanyProjects } from '../../api/catalogue';
import { Blank } from '../../ui/blank';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format/count';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { Skeleton } from '../../ui/skeleton';
import { ProjectRow } from '../projects/project-row';

export function CompanyProjects({ company }: { company: CompanyProfile }): ReactElement {
  const { activeProjectCount: active, pastProjectCount: past } = company;
  const [state, setState] = useState<'active' | 'past'>(!active && past ? 'past' : 'active');
  const query = useCompanyProjects(company.id, state);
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
      <QueryView query={query} skeleton={<Skeleton rows={2} />}>
        {(projects) =>
          projects.length === 0 ? (
            <Blank message={`No ${state} projects are listed.`} />
          ) : (
            projects.map((project) => (
              <ProjectRow
                key={project.id}
                project={project}
                note={project.roles.map((role) => tradeLabels[role]).join(', ')}
              />
            ))
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label={query.isFetchNextPageError ? 'More did not load. Retry' : 'Show more'}
          variant="plain"
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
