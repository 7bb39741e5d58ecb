import { nameOf, type TargetSummary } from '@leads/contract/catalogue/target';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useNotes, useStoredDraft } from '../../api/notes/hooks';
import { Action } from '../../ui/action-bar';
import { formatCount } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { NotesSheet } from './notes-sheet';

export function NotesAction({ target: summary }: { target: TargetSummary }): ReactElement {
  const target = { targetType: summary.kind, targetId: summary.id };
  const { notes } = useNotes(target);
  const stored = useStoredDraft(target);
  const [isOpen, setIsOpen] = useState(false);
  const label = joinFacts(
    notes.length > 0 ? `Notes (${formatCount(notes.length)})` : 'Notes',
    !isOpen && stored.draft && 'draft',
    notes.some(({ lostTexts }) => lostTexts.length > 0) && 'conflict',
  );
  return (
    <>
      <Action label={label} icon={NotebookPen} onPress={() => setIsOpen(true)} />
      {isOpen && stored.isLoaded && (
        <NotesSheet
          target={target}
          name={nameOf(summary)}
          stored={stored}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
