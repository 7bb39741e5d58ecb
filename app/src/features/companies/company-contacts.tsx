import type { Contact } from '@leads/contract/catalogue/records';
import type { ReactElement } from 'react';
import { Blank } from '../../ui/blank';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ContactLine } from '../contacts/contact-line';

export function CompanyContacts({ contacts }: { contacts: Contact[] }): ReactElement {
  return (
    <Section title="Contacts">
      {contacts.length === 0 && <Blank message="No people are listed at this firm yet." />}
      {contacts.map((contact) => (
        <Row key={contact.id}>
          <ContactLine contact={contact} />
        </Row>
      ))}
    </Section>
  );
}
