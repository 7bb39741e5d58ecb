import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Shortcut } from '../../../viewer/shortcuts';
import { Button, IconButton } from '../../ui/button';
import { formatCount, plural } from '../../ui/format/count';
import { useIsDesktop } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import type { Find } from './use-find';

export function HitStepper({ find }: { find: Find }): ReactElement | null {
  const { total, number, isLoading, step } = find;
  const { quietInk } = useColors();
  if (isLoading)
    return <ActivityIndicator aria-label="Searching" color={quietInk} style={styles.count} />;
  if (total === undefined) return null;
  const all = total === 0 ? 'No matches' : plural(total, 'match', 'matches');
  return (
    <View style={styles.group}>
      <Text variant="label" role="status" style={styles.count}>
        {number ? `${formatCount(number)} of ${formatCount(total)}` : all}
      </Text>
      {total > 0 && (
        <>
          <IconButton label="Previous match" icon={ChevronUp} onPress={() => step('previous')} />
          <IconButton label="Next match" icon={ChevronDown} onPress={() => step('next')} />
        </>
      )}
    </View>
  );
}

interface Props {
  page: number;
  pageCount: number | undefined;
  hasHits: boolean;
  onPress: (action: Shortcut) => void;
}

export function PageControls({ page, pageCount, hasHits, onPress }: Props): ReactElement {
  const disabled = !pageCount;
  // Beside the hit stepper a phone has no room for more, and a double tap fits the page too.
  const isCramped = !useIsDesktop() && hasHits;
  const place = pageCount ? `Page ${page} of ${pageCount}` : `Page ${page}`;
  return (
    <View style={styles.group}>
      <Button
        variant="plain"
        label={isCramped ? `Page ${page}` : place}
        aria-label={`${place}. Go to page`}
        disabled={disabled}
        onPress={() => onPress('goToPage')}
      />
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        disabled={disabled}
        onPress={() => onPress('zoomOut')}
      />
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        disabled={disabled}
        onPress={() => onPress('zoomIn')}
      />
      {!isCramped && (
        <IconButton
          label="Fit to width"
          icon={MoveHorizontal}
          disabled={disabled}
          onPress={() => onPress('fit')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center' },
  count: { paddingHorizontal: space.sm, fontVariant: ['tabular-nums'] },
});
