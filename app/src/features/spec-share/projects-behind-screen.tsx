import { figure as figureShape } from '@leads/contract/spec-share/routes';
import type { ReactElement } from 'react';
import { useCompany } from '../../api/catalogue';
import { useFirmShare, useProjectsBehind } from '../../api/spec-share';
import { Blank } from '../../ui/blank';
import { plural } from '../../ui/format/count';
import { QueryView } from '../../ui/query-view';
import { Page, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { BesideDetail, useOpensBeside } from '../navigation/beside-detail';
import { linkTo } from '../navigation/links';
import { useRouteParams } from '../navigation/route-params';
import { ProjectRow } from '../projects/project-row';
import { describeFigure } from './wording';

export function ProjectsBehindScreen(): ReactElement {
  const { id, ...params } = useRouteParams<{ id: string }>();
  const figure = figureShape.safeParse(params).data ?? figureShape.parse({});
  const query = useProjectsBehind(id, figure);
  const opensBeside = useOpensBeside();

  const all = useFirmShare(id).data;
  const share = figure.year ? all?.years.find(({ year }) => year === figure.year) : all;
  const brand = all?.brands.find(({ brandId }) => brandId === figure.brandId);
  const counts = figure.brandId
    ? share?.brands.find(({ brandId }) => brandId === figure.brandId)
    : share?.ours;
  const total = figure.count === 'projects' ? share?.projects : counts?.[figure.count];
  const isBrandUnknown = figure.brandId && !brand;

  return (
    <BesideDetail>
      <Screen title={useCompany(id).data?.name ?? 'Spec share'} parent={linkTo('company', id)}>
        <Page>
          <Section
            title={isBrandUnknown ? 'Projects' : describeFigure(figure, brand?.brand)}
            note={total === undefined ? undefined : plural(total, 'project')}
          >
            <QueryView query={query}>
              {(projects) =>
                projects.length === 0 ? (
                  <Blank message="No project counts here any more. Go back for today's figures." />
                ) : (
                  projects.map((project) => (
                    <ProjectRow
                      key={project.id}
                      project={project}
                      {...opensBeside({ targetType: 'project', targetId: project.id })}
                    />
                  ))
                )
              }
            </QueryView>
            <ShowMore query={query} />
          </Section>
        </Page>
      </Screen>
    </BesideDetail>
  );
}
