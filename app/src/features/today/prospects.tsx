import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useFollows } from '../../api/follows';
import { useSearches } from '../../api/saved-searches';
import { Section } from '../../ui/section';
import { size, space, themedStyles } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { useOpensBeside } from '../navigation/beside-detail';
import { ProjectRow } from '../projects/project-row';
import { SearchLists } from '../saved-searches/search-lists';
import { useHasBrand } from '../search/has-brand';
import { Opportunities, useOpportunity } from '../search/opportunities';
import { lastDayToAsk } from './agenda';

const SHOWN = 3;
const WIDTH = 440;
const LEAST_FEED_WIDTH = 480;

/** At a desk, the work that is not followed yet stands beside the feed. */
export function Prospects(): ReactElement | null {
  const room = useWindowDimensions().width - size.sidebar;
  return useHasBrand('ours') && room >= WIDTH + LEAST_FEED_WIDTH ? <Column /> : null;
}

function Column(): ReactElement {
  const styles = useStyles();
  return (
    <View role="complementary" aria-label="Prospects" style={styles.column}>
      <ScrollView contentContainerStyle={styles.content}>
        <Opportunities />
        <TimeToAsk />
        <SearchLists recent={[]} saved={useSearches().data?.saved ?? []} />
      </ScrollView>
    </View>
  );
}

/** The next deadlines among the competitors' projects that the feed says nothing of. */
function TimeToAsk(): ReactElement | null {
  const today = useToday();
  const opensBeside = useOpensBeside();
  const follows = useFollows().data;
  const found = useOpportunity('competitor')?.items ?? [];
  const projects = found
    .filter((item) => item.kind === 'project')
    .filter((project) => lastDayToAsk(project, today))
    .filter(({ id }) =>
      follows?.every(({ target }) => target.kind !== 'project' || target.id !== id),
    );
  if (projects.length === 0) return null;
  return (
    <Section title="Still time to get in" note="Not followed">
      {projects.slice(0, SHOWN).map((project) => (
        <ProjectRow
          key={project.id}
          project={project}
          {...opensBeside({ targetType: 'project', targetId: project.id })}
        />
      ))}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  column: {
    width: WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  // Level with the feed, which starts below its screen's title.
  content: { padding: space.xl, paddingTop: space.lg + size.target + space.xs },
}));
