import type { CompanyProfile } from '@leads/contract/catalogue/records';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useCompany, useCompanyProjects } from '../../api/catalogue';
import { useNotes } from '../../api/notes/hooks';
import { useFirmShare } from '../../api/spec-share';
import { usePrinter } from '../../platform/printer';
import { Blank } from '../../ui/blank';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { formatCount } from '../../ui/format/count';
import { capitalised, joinFacts } from '../../ui/format/line';
import { formatAddress } from '../../ui/format/place';
import { formatRelativeInstant } from '../../ui/format/time';
import { Masthead } from '../../ui/masthead';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/row';
import { Page, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useToday } from '../../ui/today';
import { linkTo } from '../navigation/links';
import { useRouteParams } from '../navigation/route-params';
import { FirmShare } from '../spec-share/firm-share';
import { briefPage } from './brief-page';
import { CompanyContacts } from './company-contacts';
import { ProjectList } from './company-projects';

/** It asks only what the firm's profile asks, so that whatever saved the one saved the other. */
export function BriefScreen(): ReactElement {
  const { id } = useRouteParams<{ id: string }>();
  const company = useCompany(id);
  return (
    <Screen
      title="Meeting brief"
      documentTitle={joinFacts(company.data?.name, 'Meeting brief')}
      parent={linkTo('company', id)}
    >
      <Page wide>
        <QueryView query={company}>
          {(found) => <Brief company={found} fetchedAt={company.dataUpdatedAt} />}
        </QueryView>
      </Page>
    </Screen>
  );
}

function Brief({
  company,
  fetchedAt,
}: {
  company: CompanyProfile;
  fetchedAt: number;
}): ReactElement {
  const today = useToday();
  const { id, activeProjectCount } = company;
  const share = useFirmShare(id);
  const projects = useCompanyProjects(id, 'active');
  const { notes: all, saved } = useNotes({ targetType: 'company', targetId: id });
  const notes = all.flatMap(({ body, ...note }) => (body ? { ...note, body } : []));
  const print = usePrinter(
    briefPage({
      company,
      share: share.data,
      projects: activeProjectCount === 0 ? [] : projects.data,
      notes: notes.length > 0 || saved.data ? notes : undefined,
      asOf: new Date(Math.min(fetchedAt, share.dataUpdatedAt || fetchedAt)),
    }),
  );
  return (
    <>
      <Masthead
        name={company.name}
        actions={
          <Button
            label="Print"
            icon={Printer}
            variant="filled"
            busy={[share, projects, saved].some(({ isLoading }) => isLoading)}
            onPress={() => void print().catch(() => showToast('This could not be printed.'))}
          />
        }
      >
        <Text color="quietInk">{joinFacts(tradeLabels[company.type], formatAddress(company))}</Text>
      </Masthead>
      <Columns
        first={
          <>
            <FirmShare companyId={id} />
            <Section title="My notes">
              {notes.map(({ noteId, body, updatedAt }) => (
                <Row key={noteId}>
                  <Text variant="detail" color="quietInk">
                    {capitalised(formatRelativeInstant(updatedAt, today))}
                  </Text>
                  <Text selectable>{body}</Text>
                </Row>
              ))}
              {notes.length === 0 && (
                <QueryView query={saved}>
                  {() => (
                    <Blank message="None yet. Write them under Notes on the firm's profile." />
                  )}
                </QueryView>
              )}
            </Section>
          </>
        }
        second={
          <>
            <CompanyContacts contacts={company.contacts} />
            <Section title="Active projects" note={formatCount(activeProjectCount)}>
              {activeProjectCount === 0 ? (
                <Blank message="No active projects are listed." />
              ) : (
                <ProjectList id={id} state="active" />
              )}
            </Section>
          </>
        }
      />
    </>
  );
}
