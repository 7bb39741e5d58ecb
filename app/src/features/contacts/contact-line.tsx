import type { Contact } from '@leads/contract/catalogue/records';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { linkTo } from '../navigation/links';
import { phoneUrl } from './urls';

/** A person's name, which opens them, and a button that calls them. */
export function ContactLine({ contact }: { contact: Contact }): ReactElement {
  const url = phoneUrl(contact.phone);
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
      {url && <IconButton label={`Call ${contact.name}`} icon={Phone} url={url} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  person: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
