import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../ui/format/count';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const SHOWN = 5;

export interface Offer {
  value: string;
  label: string;
  /** How many projects' documents have it. */
  projects: number;
}

interface Props {
  title: string;
  offers: Offer[];
  onTake: (value: string) => void;
}

/** What the catalogue's documents suggest, each taken with one tap. */
export function Offers({ title, offers, onTake }: Props): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.offers}>
      <Text variant="heading" color="quietInk">
        {title}
      </Text>
      {offers.slice(0, SHOWN).map(({ value, label, projects }) => (
        <Row
          key={value}
          onPress={() => onTake(value)}
          leading={<Icon glyph={Plus} size={18} color="accent" />}
          trailing={
            <Text variant="detail" color="quietInk">
              {plural(projects, 'project')}
            </Text>
          }
        >
          <Text numberOfLines={2}>{label}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ offers: { paddingTop: space.lg } });
