import type { Target } from '@leads/contract/catalogue/target';
import { limits } from '@leads/contract/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotes, type StoredDraft } from '../../api/notes/hooks';
import { useIsOnline } from '../../api/online';
import { Blank } from '../../ui/blank';
import { Button } from '../../ui/button';
import { useIsDesktop } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Question } from '../../ui/question';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { TextArea } from '../../ui/text-area';
import { space } from '../../ui/theme';
import { NoteRow } from './note-row';
import { useEditor } from './use-editor';

interface Props {
  target: Target;
  name: string;
  stored: StoredDraft;
  onClose: () => void;
}

export function NotesSheet({ target, name, stored, onClose }: Props): ReactElement {
  const { notes, saved } = useNotes(target);
  const editor = useEditor(target, stored);
  const isOnline = useIsOnline();
  const isDesktop = useIsDesktop();
  const [afterDiscard, setAfterDiscard] = useState<{ proceed: () => void }>();

  function leaveDraft(proceed: () => void): void {
    if (editor.hasChanges) setAfterDiscard({ proceed });
    else proceed();
  }

  const field = (
    <View style={styles.field}>
      <TextArea
        label={editor.isNew ? 'New note' : 'Edit note'}
        placeholder="Who you spoke to, what was said, what comes next"
        limit={limits.noteCharacters}
        value={editor.draft.body}
        onChangeText={editor.type}
        error={editor.error}
        // On a phone the keyboard would cover the notes that one came to read.
        autoFocus={isDesktop || !editor.isNew}
      />
    </View>
  );
  // A note that is deleted elsewhere while it is being edited here leaves its editor at the top.
  const edited = editor.isNew ? undefined : notes.find((n) => n.noteId === editor.draft.noteId);

  const footer = afterDiscard ? (
    <Question
      text={editor.isNew ? 'Discard this note?' : 'Discard your changes?'}
      no="Keep writing"
      yes="Discard"
      onNo={() => setAfterDiscard(undefined)}
      onYes={() => {
        setAfterDiscard(undefined);
        editor.reset();
        afterDiscard.proceed();
      }}
    />
  ) : (
    <>
      {editor.isNew ? (
        <Text variant="detail" color="quietInk" style={styles.private}>
          Only you see your notes.
        </Text>
      ) : (
        <Button label="Cancel" onPress={() => leaveDraft(editor.reset)} />
      )}
      <Button label="Save note" variant="filled" onPress={() => void editor.save()} />
    </>
  );

  return (
    <Sheet title="Notes" onClose={() => leaveDraft(onClose)} footer={footer}>
      <View style={styles.head}>
        {!isOnline && (
          <Notice tone="warning" message="Offline — notes will sync when you are back online" />
        )}
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
      </View>
      {!edited && field}
      <Section title="Your notes">
        {notes.map((note) => (
          <NoteRow
            key={note.noteId}
            note={note}
            editor={note === edited && field}
            onEdit={() => leaveDraft(() => editor.edit(note))}
          />
        ))}
        <QueryView query={saved} skeleton={<Skeleton rows={1} />}>
          {() =>
            notes.length === 0 && (
              <Blank
                message={`No notes on this ${target.targetType} yet. Write the first above.`}
              />
            )
          }
        </QueryView>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.lg, paddingTop: space.lg },
  field: { paddingTop: space.md },
  private: { flex: 1, alignSelf: 'center' },
});
