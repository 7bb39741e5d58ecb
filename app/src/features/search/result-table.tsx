import type { SearchSort } from '@leads/contract/search/request';
import type { SearchItem } from '@leads/contract/search/routes';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUser } from '../../api/session';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Icon } from '../../ui/icon';
import { Row, type RowProps } from '../../ui/row';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { Touchable } from '../../ui/touchable';
import { linkTo } from '../navigation/links';
import { sectionName, StandingLines } from '../projects/standing-lines';
import { standing as standingColumn, type Column } from './columns';

interface HeadProps {
  /** Over the names. */
  title: ReactElement;
  columns: Column[];
  sort: SearchSort;
  disabled: boolean;
  onSort: (sort: SearchSort) => void;
}

export function TableHead({
  title,
  columns,
  sort: current,
  disabled,
  onSort,
}: HeadProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <View style={styles.name}>{title}</View>
      {columns.map(({ title, width, sort, isFigure }) => {
        const isCurrent = sort === current;
        const style = [styles.cell, styles.headCell, { width }, isFigure && styles.figure];
        const label = (
          <Text variant="heading" color={isCurrent ? 'ink' : 'quietInk'}>
            {title}
          </Text>
        );
        if (!sort) {
          return (
            <View key={title} style={style}>
              {label}
            </View>
          );
        }
        return (
          <Touchable
            key={title}
            aria-label={`Sort by ${title.toLowerCase()}`}
            aria-pressed={isCurrent}
            disabled={disabled}
            onPress={() => onSort(sort)}
            style={style}
          >
            <Icon
              glyph={isCurrent ? ArrowDown : ChevronsUpDown}
              size={14}
              color={isCurrent ? 'accent' : 'edge'}
            />
            {label}
          </Touchable>
        );
      })}
    </View>
  );
}

interface TableRowProps extends RowProps {
  item: SearchItem;
  columns: Column[];
  /** Shown below the name when it has no column. */
  distance: string | undefined;
}

export function TableRow({ item, columns, distance, ...row }: TableRowProps): ReactElement {
  const today = useToday();
  const styles = useStyles();
  const { units } = useUser();
  const isProject = item.kind === 'project';
  const hasDistanceColumn = columns.some(({ sort }) => sort === 'distance');
  const standing = isProject && item.standing;
  const hasStandingColumn = columns.includes(standingColumn);
  const below = joinFacts(
    !hasDistanceColumn && distance,
    isProject && item.buildingType,
    formatTown(item),
    standing && hasStandingColumn && sectionName(standing),
  );
  const cells = columns.map(({ title, width, isFigure, cell }) => {
    const content = cell(item, { units, today });
    return (
      <View key={title} style={[styles.cell, { width }, isFigure && styles.figure]}>
        {typeof content === 'string' ? (
          <Text variant="detail" style={styles.tabular}>
            {content}
          </Text>
        ) : (
          content || (
            <Text variant="detail" color="quietInk" aria-hidden>
              –
            </Text>
          )
        )}
      </View>
    );
  });
  return (
    <Row
      href={linkTo(item.kind, item.id)}
      trailing={<View style={styles.cells}>{cells}</View>}
      {...row}
    >
      <Text variant="name" numberOfLines={2}>
        {isProject ? item.title : item.name}
      </Text>
      {!!below && (
        <Text variant="detail" color="quietInk" numberOfLines={1}>
          {below}
        </Text>
      )}
      {standing && !hasStandingColumn && <StandingLines standing={standing} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
  name: { flex: 1 },
  cells: { flexDirection: 'row' },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.md },
  headCell: { minHeight: size.target },
  figure: { justifyContent: 'flex-end' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
