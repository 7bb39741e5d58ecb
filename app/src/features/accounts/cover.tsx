import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { Elevation } from './elevation';

const parts = [
  { name: 'The job', detail: 'Projects by stage, value, bid date and distance.' },
  { name: 'The people', detail: 'Owners, architects and bidders, and whom to call.' },
  { name: 'The page', detail: 'Every specification, searched and opened at the word.' },
];

export function Masthead(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.masthead}>
      <Text variant="title" color="accent">
        Project Leads
      </Text>
      <Text variant="heading" color="quietInk">
        For product reps
      </Text>
    </View>
  );
}

/** Stands beside the form on a desktop, set like the cover of a project manual. */
export function Cover(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <ScrollView contentContainerStyle={styles.sheet}>
        <Masthead />
        <Text variant="display" style={styles.headline}>
          Find the job. Know who is on it. See whose product is specified.
        </Text>
        <Elevation />
        <View style={styles.parts}>
          {parts.map(({ name, detail }, index) => (
            <View key={name} style={styles.part}>
              <Text variant="heading" color="quietInk">
                Part {index + 1}
              </Text>
              <Text variant="name">{name}</Text>
              <Text variant="detail" color="quietInk">
                {detail}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  masthead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
  cover: {
    flex: 1.15,
    borderRightWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.wash,
  },
  sheet: { flexGrow: 1, gap: space.xl, padding: space.xxxl },
  headline: { maxWidth: 620, marginTop: space.lg, fontSize: 40, lineHeight: 48 },
  parts: { flexDirection: 'row', gap: space.xl },
  part: { flex: 1, gap: space.xs },
}));
