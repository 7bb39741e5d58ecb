import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../ui/format/count';
import { formatTimeOf } from '../../ui/format/time';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useOpensBeside } from '../navigation/beside-detail';
import { linkTo } from '../navigation/links';
import { UpdateLine } from '../updates/update-line';
import { headlines, type Story } from './agenda';

export function StoryRow({ story }: { story: Story }): ReactElement {
  const [latest] = story;
  const shown = headlines(story);
  const rest = story.length - shown.length;
  return (
    <Row
      href={linkTo(latest.targetType, latest.targetId)}
      trailing={null}
      {...useOpensBeside()(latest)}
    >
      <View style={styles.head}>
        <Text variant="name" numberOfLines={2} style={styles.name}>
          {latest.targetName}
        </Text>
        <Text variant="detail" color="quietInk">
          {formatTimeOf(latest.createdAt)}
        </Text>
      </View>
      {shown.map((update) => (
        <UpdateLine key={update.id} update={update} />
      ))}
      {rest > 0 && (
        <Text variant="detail" color="quietInk" style={styles.rest}>
          and {plural(rest, 'more update')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'baseline', gap: space.md, marginBottom: 2 },
  name: { flex: 1 },
  rest: { marginLeft: space.xl },
});
