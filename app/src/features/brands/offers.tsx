import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { plural } from '../../ui/format/count';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const SHOWN_AT_FIRST = 5;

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
  const [showsAll, setShowsAll] = useState(false);
  if (offers.length === 0) return null;
  const shown = showsAll ? offers : offers.slice(0, SHOWN_AT_FIRST);
  return (
    <View role="group" aria-label={title} style={styles.offers}>
      <Text variant="heading" color="quietInk">
        {title}
      </Text>
      {shown.map(({ value, label, projects }) => (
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
      {shown.length < offers.length && (
        <Button
          label={`Show ${offers.length - shown.length} more`}
          variant="plain"
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offers: { paddingTop: space.lg } });
