import { formatValueRange } from '@leads/contract/catalogue/money';
import type { ProjectDetail } from '@leads/contract/catalogue/records';
import { formatClockTime, formatDate } from '@leads/contract/dates/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProject } from '../../api/catalogue';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { Fact, Facts } from '../../ui/facts';
import { formatCount } from '../../ui/format/count';
import { capitalised, joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { formatRelativeInstant } from '../../ui/format/time';
import { Masthead } from '../../ui/masthead';
import { Prose } from '../../ui/prose';
import { QueryView } from '../../ui/query-view';
import { Page } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { ProjectStanding } from '../standing/project-standing';
import { ProjectHistory } from '../updates/project-history';
import { MiniMap } from '../map/mini-map';
import { KeptNotesAction } from '../notes/notes-action';
import { AddressFact } from './address-fact';
import { bidStatus } from './bid-status';
import { KeyFacts } from './key-facts';
import { Participants } from './participants';
import { TargetActions } from './target-actions';

/** The body of the project's own screen, and of the pane beside a list. */
export function ProjectDetails({ id }: { id: string }): ReactElement {
  return (
    <Page key={id} wide>
      <QueryView query={useProject(id)} whenGone={<KeptNotesAction projectId={id} />}>
        {(project) => <Details project={project} />}
      </QueryView>
    </Page>
  );
}

function Details({ project }: { project: ProjectDetail }): ReactElement {
  const today = useToday();
  const { id, bidDate, bidTime, documentCount, description, source } = project;
  const bid = bidStatus(project, today);
  const whereabouts = joinFacts(formatTown(project), documentCount === 0 && 'No documents yet');
  return (
    <>
      <Masthead
        name={project.title}
        actions={
          documentCount > 0 && (
            <Button
              label={`Documents (${formatCount(documentCount)})`}
              icon={FileText}
              variant="filled"
              href={{ pathname: '/projects/[id]/documents', params: { id } }}
            />
          )
        }
      >
        <View style={styles.summary}>
          <KeyFacts project={project} />
          {!!whereabouts && (
            <Text variant="detail" color="quietInk">
              {whereabouts}
            </Text>
          )}
        </View>
      </Masthead>
      <TargetActions subject={project} />
      <ProjectStanding project={project} />
      <Columns
        first={
          <>
            <Section title="Facts">
              <Facts>
                <Fact label="Value" value={formatValueRange(project)} figure />
                <Fact
                  label="Bid date"
                  value={bidDate && formatDate(bidDate)}
                  note={joinFacts(
                    bid?.isCountdown && bid.text,
                    bidTime && formatClockTime(bidTime),
                  )}
                  noteColor={bid?.color}
                  figure
                />
                <Fact label="Building type" value={project.buildingType} />
                <Fact
                  label="Last change"
                  value={capitalised(formatRelativeInstant(project.updatedAt, today))}
                />
                <AddressFact of={project} />
              </Facts>
              <MiniMap of={project} />
            </Section>
            {!!description && (
              <Section title="Description">
                <Prose text={description} />
              </Section>
            )}
          </>
        }
        second={
          <>
            <Participants participants={project.participants} />
            <ProjectHistory id={id} />
          </>
        }
      />
      {source && (
        <Text variant="detail" color="quietInk" style={styles.source}>
          {joinFacts(
            `Source: ${source.name}`,
            `Last listed ${formatRelativeInstant(source.lastListedAt, today)}`,
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  source: { marginTop: space.xl },
});
