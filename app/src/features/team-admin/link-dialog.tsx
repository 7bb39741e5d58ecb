import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { copyText } from '../../platform/clipboard';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';

interface Props {
  kind: 'Invitation' | 'Reset';
  email: string;
  /** Left out when the link went by mail. */
  url?: string;
  onClose: () => void;
}

export function LinkDialog({ kind, email, url, onClose }: Props): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  const footer = (
    <>
      <Button label="Done" onPress={onClose} />
      {url && (
        <Button
          label={isCopied ? 'Copied' : 'Copy link'}
          variant="filled"
          icon={Copy}
          onPress={() => void copyText(url).then(setIsCopied)}
        />
      )}
    </>
  );
  return (
    <Sheet title={`${kind} link ${url ? 'ready' : 'sent'}`} onClose={onClose} footer={footer}>
      <View style={styles.body}>
        <Text>
          {url
            ? `This service sends no mail, so give this link to ${email} yourself. It works once, for whoever opens it, and is not shown again.`
            : `The link is on its way to ${email}. It works once.`}
        </Text>
        {url && <TextField label="Link" value={url} readOnly selectTextOnFocus />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: space.lg, paddingTop: space.lg } });
