import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNotebook } from '../../api/notes/notebook';
import {
  dismissalOf,
  editOf,
  restorationOf,
  type LostText,
  type ShownNote,
  type Write,
} from '../../api/notes/writes';
import { Button, IconButton } from '../../ui/button';
import { capitalised } from '../../ui/format/line';
import { formatRelativeInstant, formatTimeOf } from '../../ui/format/time';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Question } from '../../ui/question';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { NOT_STORED } from './use-editor';

interface Props {
  note: ShownNote;
  /** Stands in place of the text while this note is being edited. */
  editor: ReactElement | false;
  onEdit: () => void;
}

export function NoteRow({ note, editor, onEdit }: Props): ReactElement {
  const today = useToday();
  const styles = useStyles();
  const { queue } = useNotebook();
  const [isDeleting, setIsDeleting] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function write(...writes: Write[]): void {
    setIsDeleting(false);
    setHasFailed(false);
    queue.add(...writes).catch(() => setHasFailed(true));
  }

  const text =
    note.body === null ? (
      <Text color="quietInk" style={styles.deleted}>
        This note was deleted.
      </Text>
    ) : (
      <View>
        <View style={styles.byline}>
          {note.isPending && <Icon glyph={CloudUpload} size={16} color="warning" />}
          <Text
            variant="detail"
            color={note.isPending ? 'warning' : 'quietInk'}
            style={styles.when}
          >
            {note.isPending ? 'Waiting to sync' : capitalised(formatMoment(note.updatedAt, today))}
          </Text>
          <View style={styles.actions}>
            <IconButton label="Edit note" icon={Pencil} onPress={onEdit} />
            <IconButton label="Delete note" icon={Trash} onPress={() => setIsDeleting(true)} />
          </View>
        </View>
        <Text selectable color={note.isPending ? 'quietInk' : 'ink'}>
          {note.body}
        </Text>
      </View>
    );

  return (
    <View style={styles.note}>
      {editor || text}
      {isDeleting && (
        <View style={styles.answers}>
          <Question
            text="Delete this note?"
            no="Keep it"
            yes="Delete"
            onNo={() => setIsDeleting(false)}
            onYes={() => write(editOf(note, null, new Date()))}
          />
        </View>
      )}
      {hasFailed && <Notice tone="danger" message={NOT_STORED} />}
      {!!note.refusal && (
        <Notice
          tone="danger"
          message={`Kept on this device. The server said: ${note.refusal}`}
          action={<Button label="Retry" variant="plain" onPress={() => void queue.flush()} />}
        />
      )}
      {note.lostTexts.map((lost) => (
        <OtherVersion
          key={lost.editId}
          lost={lost}
          onKeep={() => write(...restorationOf(note, lost, new Date()))}
          onDiscard={() => write(dismissalOf(note, lost))}
        />
      ))}
    </View>
  );
}

interface OtherVersionProps {
  lost: LostText;
  onKeep: () => void;
  onDiscard: () => void;
}

function OtherVersion({ lost, onKeep, onDiscard }: OtherVersionProps): ReactElement {
  const today = useToday();
  const styles = useStyles();
  return (
    <View role="group" aria-label="Other version" style={styles.lost}>
      <Text variant="detail" bold color="warning">
        {`Changed in two places. This version, from ${formatMoment(lost.updatedAt, today)}, was replaced:`}
      </Text>
      <Text selectable>{lost.body}</Text>
      <View style={styles.answers}>
        <Button label="Keep as a note" onPress={onKeep} />
        <Button label="Discard this version" variant="plain" onPress={onDiscard} />
      </View>
    </View>
  );
}

/** "yesterday at 2:30 PM". */
function formatMoment(instant: string, today: string): string {
  return `${formatRelativeInstant(instant, today)} at ${formatTimeOf(instant)}`;
}

const useStyles = themedStyles((colors) => ({
  note: { gap: space.md, paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  when: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -space.md },
  deleted: { paddingTop: space.md },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  lost: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
}));
