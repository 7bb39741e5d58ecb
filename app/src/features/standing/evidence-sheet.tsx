import { standingLabels } from '@leads/contract/standing/labels';
import { standing, type BrandStanding, type Standing } from '@leads/contract/standing/standing';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage } from '../../api/errors';
import { useCorrectStanding } from '../../api/standing';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Naming, placeOf } from './naming';
import { PageRow, Quote } from './page-row';

interface Props {
  projectId: string;
  item: BrandStanding;
  where: string;
  onClose: () => void;
}

/** Every place that names a brand in a section, and the team's own word on its standing. */
export function EvidenceSheet({ projectId, item, where, onClose }: Props): ReactElement {
  const { brandId, section, relation, evidence, correction } = item;
  const found = correction?.found ?? item.standing;
  const [choice, setChoice] = useState(item.standing);
  const correct = useCorrectStanding(projectId);

  function save(next: Standing): void {
    const body = { brandId, section, standing: next === found ? null : next };
    correct.mutate(body, { onSuccess: onClose });
  }

  const footer = (
    <>
      {correction ? (
        <Button label="Take back correction" variant="plain" onPress={() => save(found)} />
      ) : (
        <Button label="Cancel" variant="plain" onPress={onClose} />
      )}
      <Button
        label="Save"
        variant="filled"
        disabled={choice === item.standing}
        busy={correct.isPending}
        onPress={() => save(choice)}
      />
    </>
  );
  return (
    <Sheet title={item.brand} onClose={onClose} footer={footer}>
      <Section title="Correct the standing">
        <View style={styles.correction}>
          <Text variant="detail" color="quietInk">
            {where}: read as “{standingLabels[found]}”. A correction shows for your whole team, and
            for nobody else.
          </Text>
          <ChipGroup label="Standing">
            {standing.options.map((option) => (
              <Chip
                key={option}
                label={standingLabels[option]}
                selected={option === choice}
                onPress={() => setChoice(option)}
              />
            ))}
          </ChipGroup>
          {correct.error && <Notice tone="danger" message={errorMessage(correct.error)} />}
        </View>
      </Section>
      {evidence.length > 0 && (
        <Section title="Where it is named">
          {evidence.map((one, index) => (
            <PageRow
              key={index}
              place={placeOf(one)}
              onPress={onClose}
              statement={
                <Naming
                  name={one.printed}
                  standing={one.standing}
                  relation={relation}
                  evidence={[one]}
                />
              }
            >
              <Quote text={one.quote} />
              <Text variant="detail" color="quietInk">
                {one.documentTitle}
              </Text>
            </PageRow>
          ))}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ correction: { gap: space.sm, paddingTop: space.md } });
