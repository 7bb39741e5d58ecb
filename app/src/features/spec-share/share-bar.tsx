import type { Relation } from '@leads/contract/brands/routes';
import type { Share } from '@leads/contract/spec-share/routes';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '../../ui/theme';

export type Part = keyof Share['ours'];

/** Solid for basis of design and outlined for named, so that the two differ by more than colour. */
function usePaint(relation: Relation): Record<Part, ViewStyle> {
  const color = useColors()[relation === 'ours' ? 'good' : 'quietInk'];
  return {
    basisOfDesign: { backgroundColor: color },
    named: { backgroundColor: `${color}40`, borderColor: color, borderWidth: 1 },
  };
}

interface Props {
  counts: Share['ours'];
  /** The length of the track. */
  projects: number;
  relation: Relation;
  upright?: boolean;
}

/** Its figures are always written beside it, so a screen reader passes over it. */
export function ShareBar({ counts, projects, relation, upright }: Props): ReactElement {
  const paint = usePaint(relation);
  const track = { backgroundColor: `${useColors().rule}80` };
  return (
    <View aria-hidden style={[upright ? styles.upright : styles.level, track]}>
      {(['named', 'basisOfDesign'] as const).map((part) => {
        const length = { [upright ? 'height' : 'width']: `${(100 * counts[part]) / projects}%` };
        return counts[part] > 0 && <View key={part} style={[styles.part, paint[part], length]} />;
      })}
    </View>
  );
}

export function Swatch({ part }: { part: Part }): ReactElement {
  return <View style={[styles.swatch, usePaint('competitor')[part]]} />;
}

const styles = StyleSheet.create({
  level: { height: 10 },
  upright: { width: 24, height: 56 },
  part: { position: 'absolute', left: 0, bottom: 0, width: '100%', height: '100%' },
  swatch: { width: 10, height: 10 },
});
