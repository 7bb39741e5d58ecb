import type { TargetSummary } from '@leads/contract/catalogue/target';
import { limits } from '@leads/contract/limits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage } from '../../api/errors';
import { Notice } from '../../ui/notice';
import { OfflineBanner } from '../../ui/offline-banner';
import { Question } from '../../ui/question';
import { Sheet } from '../../ui/sheet';
import { TextArea } from '../../ui/text-area';
import { space } from '../../ui/theme';
import { Subject } from './subject';

interface Props {
  title: string;
  target: TargetSummary;
  message: string;
  onChangeMessage: (message: string) => void;
  /** Closing asks first. */
  hasUnsentText: boolean;
  failure: Error | null;
  footer: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** What sending a share and editing one have in common. */
export function MessageSheet({ failure, onClose, ...props }: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const question = (
    <Question
      text="Discard your message?"
      no="Keep writing"
      yes="Discard"
      onNo={() => setIsAsking(false)}
      onYes={onClose}
    />
  );
  return (
    <Sheet
      title={props.title}
      onClose={() => (props.hasUnsentText ? setIsAsking(true) : onClose())}
      footer={
        isAsking ? (
          question
        ) : (
          <>
            {failure && (
              <View style={styles.failure}>
                <Notice tone="danger" message={errorMessage(failure)} />
              </View>
            )}
            {props.footer}
          </>
        )
      }
    >
      <View style={styles.form}>
        <OfflineBanner />
        <Subject target={props.target} />
        {props.children}
        <TextArea
          label="Message (optional)"
          limit={limits.shareMessageCharacters}
          value={props.message}
          onChangeText={props.onChangeMessage}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, paddingTop: space.lg },
  failure: { width: '100%' },
});
