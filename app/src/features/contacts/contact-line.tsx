import type { Contact } from '@leads/contract/catalogue/records';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { useIsDesktop } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { linkTo } from '../navigation/links';
import { phoneUrl } from './urls';

/** A person's name, which opens them, and a button that calls them. At a desk it shows the number. */
export function ContactLine({ contact }: { contact: Contact }): ReactElement {
  const url = phoneUrl(contact.phone);
  const isDesktop = useIsDesktop();
  const call = `Call ${contact.name}`;
  return (
    <View style={styles.line}>
      <Touchable href={linkTo('contact', contact.id)} style={styles.person}>
        <Text variant="label" color="accent">
          {contact.name}
        </Text>
        {!!contact.title && (
          <Text variant="detail" color="quietInk">
            {contact.title}
          </Text>
        )}
      </Touchable>
      {url && !isDesktop && <IconButton label={call} icon={Phone} url={url} />}
      {url && isDesktop && (
        <Button
          label={contact.phone ?? ''}
          aria-label={`${call}, ${contact.phone}`}
          variant="plain"
          icon={Phone}
          url={url}
          style={styles.number}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  number: { maxWidth: '60%' },
  person: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
