import type { UpdateKind } from '@leads/contract/catalogue/vocabulary';
import type { Update } from '@leads/contract/updates/routes';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Gavel from 'lucide-react-native/icons/gavel';
import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const glyphs: Record<UpdateKind, Glyph> = {
  stage_change: Milestone,
  new_document: FilePlus,
  new_bidder: Gavel,
  bid_date_change: CalendarClock,
  new_project_for_company: Building2,
};

export function UpdateLine({ update }: { update: Update }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon glyph={glyphs[update.kind]} size={16} color="quietInk" />
      </View>
      <Text bold={update.isBrandNews} style={styles.summary}>
        {update.summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 3 },
  summary: { flex: 1 },
});
