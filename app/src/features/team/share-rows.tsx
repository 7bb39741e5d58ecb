import { nameOf } from '@leads/contract/catalogue/target';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Shares } from '../../api/shares';
import { IconButton } from '../../ui/button';
import { capitalised, joinFacts } from '../../ui/format/line';
import { formatRelativeInstant } from '../../ui/format/time';
import { Row, type RowProps } from '../../ui/row';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { linkTo } from '../navigation/links';
import { Subject } from '../shares/subject';

interface Props extends RowProps {
  share: Shares['items'][number];
}

export function ReceivedRow({ share, ...row }: Props): ReactElement {
  const today = useToday();
  const styles = useStyles();
  return (
    <Row href={linkTo(share.targetType, share.targetId)} trailing={null} {...row}>
      <View style={styles.byline}>
        {!share.isRead && <View style={styles.dot} />}
        <Text variant="detail" bold={!share.isRead} style={styles.who}>
          {share.from.displayName}
        </Text>
        <Text variant="detail" color={share.isRead ? 'quietInk' : 'accent'} bold={!share.isRead}>
          {joinFacts(!share.isRead && 'Unread', dayOf(share, today))}
        </Text>
      </View>
      <Content share={share} />
    </Row>
  );
}

export function SentRow({ share, onEdit, ...row }: Props & { onEdit: () => void }): ReactElement {
  const today = useToday();
  const styles = useStyles();
  const to = share.to.displayName;
  // The button lies over the row, since a link may not hold one.
  return (
    <View style={styles.sent}>
      <Row
        href={linkTo(share.targetType, share.targetId)}
        trailing={<View style={styles.roomForEdit} />}
        {...row}
      >
        <Text variant="detail">
          {joinFacts(`To ${to}`, dayOf(share, today), share.isRead ? 'Opened' : 'Not opened yet')}
        </Text>
        <Content share={share} />
      </Row>
      <IconButton
        label={`Edit share of ${nameOf(share.target)} with ${to}`}
        icon={Pencil}
        onPress={onEdit}
        style={styles.edit}
      />
    </View>
  );
}

function Content({ share: { target, message } }: Pick<Props, 'share'>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Subject target={target} />
      {!!message && <Text style={styles.message}>{message}</Text>}
    </>
  );
}

function dayOf({ createdAt }: Props['share'], today: string): string {
  return capitalised(formatRelativeInstant(createdAt, today));
}

const useStyles = themedStyles((colors) => ({
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
  who: { flex: 1 },
  message: {
    marginTop: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderColor: colors.rule,
  },
  sent: { justifyContent: 'center' },
  roomForEdit: { width: size.target - space.md },
  edit: { position: 'absolute', right: -space.sm },
}));
