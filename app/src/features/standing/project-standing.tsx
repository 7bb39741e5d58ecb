import type { Participant, ProjectDetail } from '@leads/contract/catalogue/records';
import { formatDate } from '@leads/contract/dates/calendar';
import type { ProjectStanding as Standings } from '@leads/contract/standing/standing';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrands } from '../../api/brands';
import { useProjectStanding } from '../../api/standing';
import { Button } from '../../ui/button';
import { plural } from '../../ui/format/count';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ProductsPrompt } from '../brands/products-prompt';
import { viewerHref } from '../documents/place';
import { isHeadingToBid } from '../projects/bid-status';
import { StandingMark } from './standing-mark';
import { isAbsent, verdictsOf } from './verdict';
import { VerdictBlock } from './verdict-block';

const TITLE = 'Your standing';
const SHOWN_AT_FIRST = 4;

export function ProjectStanding({ project }: { project: ProjectDetail }): ReactElement {
  return project.documentCount > 0 ? <FromDocuments {...project} /> : <WithoutDocuments />;
}

function WithoutDocuments(): ReactElement | null {
  if (!useBrands().data?.items.length) return null;
  return (
    <Section title={TITLE}>
      <Row>
        <StandingMark standing="unknown" purpose="until this project has a specification" />
      </Row>
    </Section>
  );
}

function FromDocuments({ id, stage, participants }: ProjectDetail): ReactElement {
  const designer = isHeadingToBid(stage)
    ? (participants.find(({ role }) => role === 'architect') ??
      participants.find(({ role }) => role === 'engineer'))
    : undefined;
  return (
    <Section title={TITLE}>
      <QueryView query={useProjectStanding(id)} skeleton={<Skeleton rows={2} />}>
        {(project) => <Verdicts id={id} project={project} designer={designer} />}
      </QueryView>
    </Section>
  );
}

interface VerdictsProps {
  id: string;
  project: Standings;
  designer: Participant | undefined;
}

function Verdicts({ id, project, designer }: VerdictsProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const verdicts = verdictsOf(project);
  const shown = showsAll ? verdicts : verdicts.slice(0, SHOWN_AT_FIRST);
  const hidden = verdicts.length - shown.length;
  return (
    <>
      <OtherBidDate project={project} />
      {verdicts.length === 0 && <ProductsPrompt />}
      {shown.map((verdict, index) => (
        <VerdictBlock
          key={verdict.number}
          projectId={id}
          project={project}
          verdict={verdict}
          designer={designer}
          startsOpen={index === 0 && (!!verdict.number || !verdict.items.every(isAbsent))}
        />
      ))}
      {hidden > 0 && (
        <Row onPress={() => setShowsAll(true)}>
          <Text variant="label" color="accent">
            Show {hidden} more of your sections
          </Text>
        </Row>
      )}
      {project.sections.length > 0 && (
        <Row href={{ pathname: '/projects/[id]/sections', params: { id } }}>
          <Text variant="label" color="accent">
            Every manufacturer, in {plural(project.sections.length, 'section')}
          </Text>
        </Row>
      )}
    </>
  );
}

function OtherBidDate({ project }: { project: Standings }): ReactElement | null {
  const { otherBidDate: other, bidDate } = project;
  if (!other) return null;
  const listed = bidDate
    ? `The project lists ${formatDate(bidDate)}, and deadlines here count from that.`
    : 'The project lists none.';
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        message={`${other.documentTitle} gives the bid date as ${formatDate(other.date)}. ${listed}`}
        action={<Button label={`Page ${other.page}`} variant="plain" href={viewerHref(other)} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: space.sm } });
