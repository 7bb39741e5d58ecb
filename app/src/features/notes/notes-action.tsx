import { nameOf, type Target, type TargetSummary } from '@leads/contract/catalogue/target';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useNotes, useStoredDraft } from '../../api/notes/hooks';
import { Action } from '../../ui/action-bar';
import { formatCount } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { NotesSheet } from './notes-sheet';

export function NotesAction({ target }: { target: TargetSummary }): ReactElement {
  return (
    <NotesOn target={{ targetType: target.kind, targetId: target.id }} name={nameOf(target)} />
  );
}

/** Notes outlive a project that the operator withdraws. */
export function KeptNotesAction({ projectId }: { projectId: string }): ReactElement | null {
  const target = { targetType: 'project', targetId: projectId } as const;
  const { notes } = useNotes(target);
  return notes.length > 0 ? <NotesOn target={target} name="Withdrawn project" /> : null;
}

function NotesOn({ target, name }: { target: Target; name: string }): ReactElement {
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
        <NotesSheet target={target} name={name} stored={stored} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
