import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useContact, type ContactDetail } from '../../api/catalogue';
import { copyText } from '../../platform/clipboard';
import { Button, IconButton } from '../../ui/button';
import { Masthead } from '../../ui/masthead';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/row';
import { Page, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { SaveContact } from '../exports/export-buttons';
import { linkTo } from '../navigation/links';
import { useRouteParams } from '../navigation/route-params';
import { emailUrl, phoneUrl } from './urls';

export function ContactScreen(): ReactElement {
  const { id } = useRouteParams<{ id: string }>();
  const query = useContact(id);
  const parent = query.data ? linkTo('company', query.data.companyId) : '/search';
  return (
    <Screen title="Contact" name={query.data?.name} parent={parent}>
      <Page>
        <QueryView query={query}>{(contact) => <Details contact={contact} />}</QueryView>
      </Page>
    </Screen>
  );
}

async function copy(text: string): Promise<void> {
  showToast((await copyText(text)) ? 'Copied' : 'Could not copy. Select the text instead.');
}

function Details({ contact }: { contact: ContactDetail }): ReactElement {
  const { name, title, companyId, companyName, phone, email } = contact;
  const callUrl = phoneUrl(phone);
  const mailUrl = emailUrl(email);
  const card = [name, title, companyName, phone, email].filter(Boolean).join('\n');
  return (
    <>
      <Masthead
        name={name}
        actions={
          <>
            {callUrl && <Button label="Call" icon={Phone} variant="filled" url={callUrl} />}
            {mailUrl && (
              <Button
                label="Email"
                icon={Mail}
                variant={callUrl ? 'outlined' : 'filled'}
                url={mailUrl}
              />
            )}
            <Button label="Copy" icon={Copy} onPress={() => void copy(card)} />
            <SaveContact contact={contact} />
          </>
        }
      >
        {!!title && <Text color="quietInk">{title}</Text>}
      </Masthead>
      <Section title="Details">
        <Copyable label="Phone" value={phone} />
        <Copyable label="E-mail" value={email} />
      </Section>
      <Section title="Company">
        <Row href={linkTo('company', companyId)}>
          <Text variant="name">{companyName}</Text>
        </Row>
      </Section>
    </>
  );
}

function Copyable({ label, value }: { label: string; value: string | null }): ReactElement {
  const button = !!value && (
    <IconButton
      label={`Copy ${label.toLowerCase()}`}
      icon={Copy}
      onPress={() => void copy(value)}
    />
  );
  return (
    <Row trailing={button}>
      <Text variant="detail" color="quietInk">
        {label}
      </Text>
      <Text selectable color={value ? 'ink' : 'quietInk'}>
        {value || 'Not listed'}
      </Text>
    </Row>
  );
}
