import type { DocumentHit } from '@leads/contract/documents/routes';
import { formatSectionNumber } from '@leads/contract/reading/sections';
import type { ReactElement } from 'react';
import { Text as InlineText } from 'react-native';
import { plural } from '../../ui/format/count';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { opens, type ViewerBeside } from './place';

export function Snippet({ snippet, marks }: DocumentHit): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="detail" color="quietInk">
      {marks.map(({ start, end }, index) => (
        <InlineText key={start}>
          {snippet.slice(marks[index - 1]?.end ?? 0, start)}
          <Text variant="detail" bold style={styles.mark}>
            {snippet.slice(start, end)}
          </Text>
        </InlineText>
      ))}
      {snippet.slice(marks.at(-1)?.end ?? 0)}
    </Text>
  );
}

interface Props {
  hit: DocumentHit;
  query: string;
  beside: ViewerBeside | undefined;
}

export function HitRow({ hit, query, beside }: Props): ReactElement {
  const { documentId, page, matchCount, section } = hit;
  return (
    <Row
      {...opens({ documentId, page, query }, beside)}
      selected={beside?.documentId === documentId && beside.page === page}
    >
      <Text variant="label">
        Page {page}
        {matchCount > 1 && (
          <Text variant="detail" color="quietInk">
            {` · ${plural(matchCount, 'match', 'matches')}`}
          </Text>
        )}
      </Text>
      {section && (
        <Text variant="detail" numberOfLines={2}>
          {formatSectionNumber(section.number)} {section.title}
        </Text>
      )}
      <Snippet {...hit} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({ mark: { backgroundColor: colors.highlight } }));
