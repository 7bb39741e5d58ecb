import type { PhraseEvidence } from '@leads/contract/search/routes';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Snippet } from '../documents/hit-row';
import { viewerHref } from '../documents/place';

interface Props {
  evidence: PhraseEvidence;
  phrase: string | undefined;
  onPress: () => void;
}

/** The quotation under a result. It is a link of its own, since one cannot hold another. */
export function EvidenceRow({ evidence, phrase, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { documentId, documentTitle, page } = evidence;
  return (
    <View style={styles.row}>
      <Touchable
        href={viewerHref({ documentId, page, query: phrase })}
        onPress={onPress}
        style={styles.quotation}
      >
        <View style={styles.lines}>
          <Text variant="detail" color="accent" bold>
            {documentTitle}, page {page}
          </Text>
          <Snippet {...evidence} />
        </View>
        <Icon glyph={ChevronRight} size={16} color="quietInk" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  quotation: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderLeftWidth: 2,
    borderColor: colors.rule,
  },
  lines: { flex: 1, gap: 2 },
}));
