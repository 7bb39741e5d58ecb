import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from '../../ui/row';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { viewerHref, type Place } from '../documents/place';

interface Props extends Pick<RowProps, 'onPress'> {
  place: Place | undefined;
  statement: ReactNode;
  /** Stands beside the link, since a link cannot hold a button. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A statement, which opens the page that proves it. */
export function PageRow({ place, statement, action, onPress, children }: Props): ReactElement {
  return (
    <View>
      <Row href={place && viewerHref(place)} onPress={onPress} trailing={null}>
        <View style={[styles.head, !!action && styles.besideAction]}>
          <View style={styles.statement}>{statement}</View>
          {place && (
            <Text variant="label" color="accent" style={styles.page}>
              Page {place.page}
            </Text>
          )}
        </View>
        {children}
      </Row>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function Quote({ text, lines }: { text: string; lines?: number }): ReactElement {
  return (
    <Text variant="detail" color="quietInk" numberOfLines={lines}>
      “{text}”
    </Text>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', gap: space.md },
  besideAction: { paddingRight: size.target - space.xs },
  statement: { flex: 1 },
  page: { paddingTop: 1, fontVariant: ['tabular-nums'] },
  action: { position: 'absolute', top: 1, right: -space.sm },
});
