import { nameOf, type TargetSummary } from '@leads/contract/catalogue/target';
import { limits } from '@leads/contract/limits';
import type { Teammate } from '@leads/contract/team/routes';
import Send from 'lucide-react-native/icons/send';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../api/online';
import { useSendShares } from '../../api/shares';
import { newId } from '../../platform/ids';
import { shareText } from '../../platform/share-text';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { MessageSheet } from './message-sheet';
import { plainTextSummary } from './summary';
import { TeammatePicker } from './teammate-picker';

const OUTSIDE = 'Share outside the app';

interface Props {
  target: TargetSummary;
  onClose: () => void;
}

export function ShareSheet({ target, onClose }: Props): ReactElement {
  const isOnline = useIsOnline();
  const send = useSendShares();
  // One id for as long as the sheet is open, so that Send after a failure reaches nobody twice.
  const [sendingId] = useState(() => newId());
  const [chosen, setChosen] = useState<Teammate[]>([]);
  const [message, setMessage] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const [external, setExternal] = useState<{ label: string; message?: string }>();

  function sendToTeam(): void {
    setHasTried(true);
    if (chosen.length === 0) return;
    const shares = chosen.map(({ id }) => ({
      id: `${sendingId}-${id}`,
      targetType: target.kind,
      targetId: target.id,
      toUserId: id,
      message: message.trim(),
    }));
    const names = chosen.length === 1 ? chosen[0]?.displayName : `${chosen.length} teammates`;
    send.mutate(shares, {
      onSuccess() {
        onClose();
        showToast(`Shared with ${names}`);
      },
    });
  }

  async function shareOutside(): Promise<void> {
    const outcome = await shareText(nameOf(target), plainTextSummary(target, message));
    // A toast would lie behind the sheet, so the button itself answers.
    if (outcome === 'failed') setExternal({ label: 'Failed. Try again' });
    else setExternal({ label: outcome === 'copied' ? 'Summary copied' : OUTSIDE, message });
  }

  return (
    <MessageSheet
      title={`Share this ${target.kind}`}
      target={target}
      message={message}
      onChangeMessage={(text) => {
        setMessage(text);
        setExternal(undefined);
      }}
      hasUnsentText={message.trim() !== '' && message !== external?.message}
      failure={send.error}
      onClose={onClose}
      footer={
        <>
          <Button
            label={external?.label ?? OUTSIDE}
            icon={ShareIcon}
            aria-live="polite"
            disabled={!isOnline}
            onPress={() => void shareOutside()}
          />
          <Button
            label="Send"
            icon={Send}
            variant="filled"
            disabled={!isOnline || message.length > limits.shareMessageCharacters}
            busy={send.isPending}
            onPress={sendToTeam}
          />
        </>
      }
    >
      {isOnline && (
        <TeammatePicker
          chosen={chosen}
          onChange={setChosen}
          error={hasTried && chosen.length === 0 ? 'Choose at least one teammate' : undefined}
        />
      )}
    </MessageSheet>
  );
}
