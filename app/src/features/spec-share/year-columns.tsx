import type { FirmShare } from '@leads/contract/spec-share/routes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ShareBar } from './share-bar';
import { formatOutOf } from './wording';

interface Props {
  share: FirmShare;
  /** Undefined for all of them. */
  year: number | undefined;
  onChoose: (year: number | undefined) => void;
}

/** Our share in each year. A column chooses the year that the rest of the chart shows. */
export function YearColumns({ share, year: chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Our share by year" style={styles.columns}>
      {[{ ...share, year: undefined }, ...share.years].map(({ year, ours, projects }) => {
        const selected = year === chosen;
        const name = year ? String(year) : 'All years';
        const count = formatOutOf(ours.named, projects);
        return (
          <Touchable
            key={name}
            aria-label={`${name}: we are named in ${count}, and basis of design in ${ours.basisOfDesign}`}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onChoose(year)}
            style={[styles.column, selected && styles.selected]}
          >
            <Text variant="detail" color={selected ? 'ink' : 'quietInk'}>
              {count}
            </Text>
            <ShareBar counts={ours} projects={projects} relation="ours" upright />
            <Text variant="detail" bold color={selected ? 'ink' : 'quietInk'}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', marginTop: space.xs },
  column: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: colors.rule,
  },
  selected: { borderColor: colors.ink },
}));
