import { limits } from '@leads/contract/limits';
import type { Share } from '@leads/contract/shares/routes';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../api/online';
import { useSendShares, useTakeBackShare } from '../../api/shares';
import { Button } from '../../ui/button';
import { Question } from '../../ui/question';
import { MessageSheet } from './message-sheet';

interface Props {
  share: Share;
  onClose: () => void;
}

export function SentShareSheet({ share, onClose }: Props): ReactElement {
  const { id, targetType, targetId, to } = share;
  const isOnline = useIsOnline();
  const send = useSendShares();
  const takeBack = useTakeBackShare();
  const [message, setMessage] = useState(share.message);
  const [isAsking, setIsAsking] = useState(false);
  const isEdited = message.trim() !== share.message;

  function save(): void {
    if (!isEdited) return onClose();
    const edited = { id, targetType, targetId, toUserId: to.id, message: message.trim() };
    send.mutate([edited], { onSuccess: onClose });
  }

  const footer = isAsking ? (
    <Question
      text={`Remove it from ${to.displayName}'s inbox?`}
      no="Leave it"
      yes="Take back"
      onNo={() => setIsAsking(false)}
      onYes={() => {
        setIsAsking(false);
        takeBack.mutate(id, { onSuccess: onClose });
      }}
    />
  ) : (
    <>
      <Button
        label="Take back"
        icon={Undo2}
        disabled={!isOnline || send.isPending}
        busy={takeBack.isPending}
        onPress={() => setIsAsking(true)}
      />
      <Button
        label="Save message"
        variant="filled"
        disabled={!isOnline || takeBack.isPending || message.length > limits.shareMessageCharacters}
        busy={send.isPending}
        onPress={save}
      />
    </>
  );

  return (
    <MessageSheet
      title={`Shared with ${to.displayName}`}
      target={share.target}
      message={message}
      onChangeMessage={setMessage}
      hasUnsentText={isEdited}
      failure={send.error ?? takeBack.error}
      footer={footer}
      onClose={onClose}
    />
  );
}
