import type { Share } from '@leads/contract/spec-share/routes';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../ui/format/count';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { FigureLink, linkToFigure } from './figure-link';
import { ShareBar, Swatch } from './share-bar';
import { describeFigure, formatOutOf, formatPercent } from './wording';

const COLUMN_WIDTH = 68;
const columns = [
  { count: 'named', head: 'Named' },
  { count: 'basisOfDesign', head: 'Basis of design' },
] as const;

interface Props {
  companyId: string;
  share: Share;
  year: number | undefined;
}

/** A bar for each brand, with its two counts. */
export function BrandBars({ companyId, share: { brands, projects }, year }: Props): ReactElement {
  const styles = useStyles();
  const width = { width: COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, 1.6) };
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.heads]}>
        <View style={styles.brand} />
        {columns.map(({ count, head }) => (
          <View key={count} style={[styles.head, width]}>
            <Text variant="detail" color="quietInk" style={styles.centred}>
              {head}
            </Text>
            <Swatch part={count} />
          </View>
        ))}
      </View>
      {brands.map(({ brandId, brand, relation, ...counts }) => (
        <View key={brandId} style={styles.row}>
          <View style={styles.brand}>
            <View style={styles.name}>
              <Text variant="detail" bold style={styles.grows}>
                {brand}
                {relation === 'ours' && (
                  <Text variant="detail" color="good">
                    {' · Ours'}
                  </Text>
                )}
              </Text>
              <Text variant="detail" color="quietInk">
                {formatPercent(counts.named, projects)}
              </Text>
            </View>
            <ShareBar counts={counts} projects={projects} relation={relation} />
          </View>
          {columns.map(({ count }) => (
            <FigureLink
              key={count}
              href={linkToFigure(companyId, { count, brandId, year })}
              label={`${describeFigure({ count, year }, brand)}: ${formatOutOf(counts[count], projects)}`}
              count={counts[count]}
              style={[styles.count, width]}
            >
              <Text bold={counts[count] > 0} color={counts[count] > 0 ? 'accent' : 'quietInk'}>
                {formatCount(counts[count])}
              </Text>
            </FigureLink>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule },
  heads: { alignItems: 'flex-end', paddingVertical: space.sm },
  head: { alignItems: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
  brand: { flex: 1, gap: space.xs, paddingVertical: space.sm, paddingRight: space.sm },
  name: { flexDirection: 'row', gap: space.sm },
  grows: { flex: 1 },
  count: { minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
}));
