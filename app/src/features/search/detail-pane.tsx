import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { useBorrowedFocus } from '../../ui/focus';
import { useShortcuts } from '../../ui/shortcuts';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { CompanyDetails } from '../companies/company-details';
import { linkTo } from '../navigation/links';
import { ProjectDetails } from '../projects/project-details';

interface Props {
  kind: TargetType;
  id: string;
  width: number;
  onClose: () => void;
}

/** A project or company beside the list that it was chosen from. */
export function DetailPane({ kind, id, width, onClose }: Props): ReactElement {
  const styles = useStyles();
  useShortcuts({ Escape: onClose });
  return (
    <View
      ref={useBorrowedFocus(id)}
      tabIndex={-1}
      role="complementary"
      aria-label={`Chosen ${kind}`}
      style={[styles.pane, { width }]}
    >
      <View style={styles.bar}>
        <Text variant="heading" color="quietInk" style={styles.kind}>
          {kind}
        </Text>
        <IconButton label="Open as a page" icon={Maximize2} href={linkTo(kind, id)} />
        <IconButton label={`Close ${kind}`} icon={X} onPress={onClose} />
      </View>
      {kind === 'project' ? <ProjectDetails id={id} /> : <CompanyDetails id={id} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: {
    borderLeftWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
    outlineWidth: 0,
  },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  kind: { flex: 1 },
}));
