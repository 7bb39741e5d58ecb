import type { ProjectDocument } from '@leads/contract/documents/document';
import { formatSectionNumber, sectionAt } from '@leads/contract/reading/sections';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import type { ReactElement } from 'react';
import { useOutline } from '../../api/documents';
import { plural } from '../../ui/format/count';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  document: ProjectDocument;
  page: number;
  onPress: () => void;
}

/** Names the section of the open page, and leads to the others. */
export function SectionBar({ document, page, onPress }: Props): ReactElement {
  const styles = useStyles();
  const section = sectionAt(useOutline(document).data ?? [], page, Infinity);
  const place = section
    ? `${formatSectionNumber(section.number)} ${section.title}`
    : plural(document.sectionCount, 'section');
  return (
    <Touchable aria-label={`${place}. Go to a section`} style={styles.bar} onPress={onPress}>
      <Icon glyph={TableOfContents} size={18} color="accent" />
      <Text variant="label" numberOfLines={1} style={styles.place}>
        {place}
      </Text>
      <Icon glyph={ChevronDown} size={16} color="quietInk" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  place: { flexShrink: 1 },
}));
