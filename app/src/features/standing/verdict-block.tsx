import type { Participant } from '@leads/contract/catalogue/records';
import type { ProjectStanding } from '@leads/contract/standing/standing';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../ui/columns';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { ParticipantRow } from '../projects/participant-row';
import { BrandRows } from './brand-rows';
import { RequestRows } from './request-rows';
import { headline, isWorthAsking, titleOf, whyUnknown, type Verdict } from './verdict';

interface Props {
  projectId: string;
  project: ProjectStanding;
  verdict: Verdict;
  /** Who would approve a substitution. */
  designer: Participant | undefined;
  startsOpen: boolean;
}

/** One section's answer in a line, over the rows that prove it. */
export function VerdictBlock({
  projectId,
  project,
  verdict,
  designer,
  startsOpen,
}: Props): ReactElement {
  const today = useToday();
  const [chosen, setChosen] = useState<boolean>();
  const isOpen = chosen ?? startsOpen;
  const title = titleOf(verdict);
  const hasUnknown = verdict.items.some(
    ({ standing, relation, correction }) =>
      standing === 'unknown' && !correction && (relation === 'ours' || verdict.number),
  );
  return (
    <View role="group" aria-label={title}>
      <Row
        aria-expanded={isOpen}
        onPress={() => setChosen(!isOpen)}
        trailing={<Icon glyph={isOpen ? ChevronUp : ChevronDown} size={18} color="quietInk" />}
      >
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.headline}>
          {headline(verdict, today).map(({ text, color }) => (
            <Text key={text} variant="title" color={color} style={styles.sentence}>
              {text}{' '}
            </Text>
          ))}
        </View>
        {hasUnknown && (
          <Text variant="detail" color="quietInk">
            {whyUnknown(verdict, project)}
          </Text>
        )}
      </Row>
      {isOpen && (
        <View style={styles.proof}>
          <Columns
            first={<BrandRows projectId={projectId} verdict={verdict} />}
            second={
              <>
                <RequestRows verdict={verdict} bidDate={project.bidDate} />
                {designer && isWorthAsking(verdict, today) && (
                  <ParticipantRow {...designer} note={`The ${designer.role} to ask`} />
                )}
              </>
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  sentence: { flexShrink: 1 },
  proof: { paddingBottom: space.lg },
});
