import type { CompanyProfile } from '@leads/contract/catalogue/records';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useCompany } from '../../api/catalogue';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { Fact, Facts } from '../../ui/facts';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Masthead } from '../../ui/masthead';
import { QueryView } from '../../ui/query-view';
import { Page } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { phoneUrl, websiteUrl } from '../contacts/urls';
import { MiniMap } from '../map/mini-map';
import { AddressFact } from '../projects/address-fact';
import { TargetActions } from '../projects/target-actions';
import { FirmShare } from '../spec-share/firm-share';
import { CompanyContacts } from './company-contacts';
import { CompanyProjects } from './company-projects';
import { Strategy } from './strategy';

/** The body of the company's own screen, and of the pane beside a list. */
export function CompanyDetails({ id }: { id: string }): ReactElement {
  return (
    <Page key={id} wide>
      <QueryView query={useCompany(id)}>{(company) => <Details company={company} />}</QueryView>
    </Page>
  );
}

function Details({ company }: { company: CompanyProfile }): ReactElement {
  const { contacts, phone, website } = company;
  const callUrl = phoneUrl(phone);
  const siteUrl = websiteUrl(website);
  const isDesigner = company.type === 'architect' || company.type === 'engineer';
  const share = <FirmShare companyId={company.id} />;
  return (
    <>
      <Masthead
        name={company.name}
        actions={
          (callUrl ?? siteUrl) && (
            <>
              {callUrl && (
                <Button label="Call office" icon={Phone} variant="filled" url={callUrl} />
              )}
              {siteUrl && <Button label="Website" icon={Globe} url={siteUrl} />}
            </>
          )
        }
      >
        <Text color="quietInk">{joinFacts(tradeLabels[company.type], formatTown(company))}</Text>
      </Masthead>
      <TargetActions subject={company} />
      <Columns
        first={
          <>
            {isDesigner && share}
            <CompanyContacts contacts={contacts} />
            {!isDesigner && share}
            <Strategy company={company} />
            <Section title="Office">
              <Facts>
                <AddressFact of={company} />
                {!!phone && <Fact label="Phone" value={phone} />}
                {!!website && (
                  <Fact label="Website" value={website.replace(/^https?:\/\/|\/$/g, '')} />
                )}
              </Facts>
              <MiniMap of={company} />
            </Section>
          </>
        }
        second={<CompanyProjects company={company} />}
      />
    </>
  );
}
