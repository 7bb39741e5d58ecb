import type { FirmShare as Counted } from '@leads/contract/spec-share/routes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFirmShare } from '../../api/spec-share';
import { Blank } from '../../ui/blank';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { ApplyingNotice } from './applying-notice';
import { BrandBars } from './brand-bars';
import { FigureLink, linkToFigure } from './figure-link';
import { describeFigure, explainNoShare, formatBasis, formatOutOf, formatPercent } from './wording';
import { YearColumns } from './year-columns';

export function FirmShare({ companyId }: { companyId: string }): ReactElement {
  return (
    <Section title="Spec share">
      <ApplyingNotice />
      <QueryView query={useFirmShare(companyId)} skeleton={<Skeleton rows={2} />}>
        {(share) => {
          if (!share.brands.some(({ relation }) => relation === 'ours')) return <NoBrands />;
          if (share.projects === 0) return <Blank message={explainNoShare(share)} />;
          return <Chart companyId={companyId} all={share} />;
        }}
      </QueryView>
    </Section>
  );
}

function NoBrands(): ReactElement {
  return (
    <Row href="/products">
      <Text variant="label" color="accent">
        Add your brands
      </Text>
      <Text variant="detail" color="quietInk">
        See how often this firm specifies you, and whom it names instead.
      </Text>
    </Row>
  );
}

function Chart({ companyId, all }: { companyId: string; all: Counted }): ReactElement {
  const styles = useStyles();
  const [chosen, choose] = useState<number>();
  // A correction can take away the chosen year's last project.
  const ofYear = all.years.find(({ year }) => year === chosen);
  const year = ofYear?.year;
  const share = ofYear ?? all;
  const { ours, projects } = share;
  return (
    <>
      <View style={styles.figures}>
        {(['named', 'basisOfDesign'] as const).map((count) => {
          const words = describeFigure({ count, year });
          const outOf = formatOutOf(ours[count], projects);
          return (
            <FigureLink
              key={count}
              href={linkToFigure(companyId, { count, year })}
              label={`${words}: ${outOf}`}
              count={ours[count]}
              style={styles.figure}
            >
              <Text variant="detail" color="quietInk" style={styles.words}>
                {words}
              </Text>
              <Text variant="title" color={ours[count] > 0 ? 'accent' : 'ink'}>
                {outOf}
                <Text color="quietInk">{`  ${formatPercent(ours[count], projects)}`}</Text>
              </Text>
            </FigureLink>
          );
        })}
      </View>
      {all.years.length > 1 && <YearColumns share={all} year={year} onChoose={choose} />}
      <BrandBars companyId={companyId} share={share} year={year} />
      <Row href={linkToFigure(companyId, { count: 'projects' })}>
        <Text variant="detail" color="quietInk">
          {formatBasis(all)}
        </Text>
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: 'row', gap: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
  figure: {
    flex: 1,
    gap: 2,
    paddingVertical: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
  },
  words: { flexGrow: 1 },
}));
