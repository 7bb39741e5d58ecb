import { formatValueRange } from '@leads/contract/catalogue/money';
import type { ProjectLead } from '@leads/contract/search/lead';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../ui/format/line';
import { formatTown } from '../../ui/format/place';
import { Row, type RowProps } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { linkTo } from '../navigation/links';
import { bidStatus } from './bid-status';
import { StageMark } from './stage-mark';
import { StandingLines } from './standing-lines';

interface Props extends RowProps {
  project: ProjectLead;
  /** Leads the last line: a distance, or a firm's role. */
  note?: string;
}

export function ProjectRow({ project, note, ...row }: Props): ReactElement {
  const value = formatValueRange(project);
  const bid = bidStatus(project, useToday());
  const last = joinFacts(note, project.buildingType, formatTown(project));
  return (
    <Row href={linkTo('project', project.id)} trailing={null} {...row}>
      <Text variant="name" numberOfLines={2}>
        {project.title}
      </Text>
      <View style={styles.facts}>
        <StageMark stage={project.stage} />
        {value && (
          <Text variant="detail" bold>
            {value}
          </Text>
        )}
        {bid && (
          <Text variant="detail" color={bid.color} bold={bid.isUrgent}>
            {bid.text}
          </Text>
        )}
      </View>
      {!!last && (
        <Text variant="detail" color="quietInk" numberOfLines={1}>
          {last}
        </Text>
      )}
      {project.standing && <StandingLines standing={project.standing} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
