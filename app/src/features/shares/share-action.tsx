import type { TargetSummary } from '@leads/contract/catalogue/target';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { Action } from '../../ui/action-bar';
import { ShareSheet } from './share-sheet';

export function ShareAction({ target }: { target: TargetSummary }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Action label="Share" icon={Share2} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
