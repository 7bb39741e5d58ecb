import type { ProjectDocument } from '@leads/contract/documents/document';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocumentSearch, type DocumentHits } from '../../api/documents';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { plural } from '../../ui/format/count';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { DocumentRow } from './document-list';
import { HitRow } from './hit-row';
import type { ViewerBeside } from './place';
import { searchCaveat } from './search-caveat';

interface Props {
  projectId: string;
  query: string;
  documents: ProjectDocument[];
  beside: ViewerBeside | undefined;
}

function Summary({ results, query }: { results: DocumentHits; query: string }): ReactElement {
  const { total, titleOnly, asPrefix, searched } = results;
  const scope = searched ? ' in saved documents' : '';
  if (titleOnly) {
    const message =
      'Searching inside documents is not working just now. Only titles were searched.';
    return <Notice tone="warning" message={message} />;
  }
  if (total === 0) {
    const message = 'Words are matched side by side, as a phrase. Try fewer, or another spelling.';
    return (
      <EmptyState icon={SearchX} title={`No pages with “${query}”${scope}`} message={message} />
    );
  }
  return (
    <Text variant="detail" color="quietInk" role="status">
      {`${plural(total, 'page')} with “${query}${asPrefix ? '…' : ''}”${scope}`}
    </Text>
  );
}

export function HitList({ projectId, query, documents, beside }: Props): ReactElement {
  const search = useDocumentSearch(projectId, query, documents);
  const searched = search.data?.searched;
  const unseen = documents.filter(
    (document) => searchCaveat(document) || (searched && !searched.includes(document.id)),
  );

  function hitsIn(document: ProjectDocument, results: DocumentHits): ReactElement | null {
    const hits = results.hits.filter(({ documentId }) => documentId === document.id);
    if (hits.length === 0) return null;
    if (results.titleOnly) {
      return <DocumentRow key={document.id} document={document} beside={beside} />;
    }
    return (
      <Section key={document.id} title={document.title}>
        {hits.map((hit) => (
          <HitRow key={hit.page} hit={hit} query={query} beside={beside} />
        ))}
      </Section>
    );
  }

  return (
    <QueryView query={search}>
      {(results) => (
        <>
          <Summary results={results} query={query} />
          {documents.map((document) => hitsIn(document, results))}
          {search.hasNextPage && (
            <View style={styles.more}>
              {search.isFetchNextPageError && (
                <Notice tone="danger" message={search.error.message} />
              )}
              <Button
                label={search.isFetchNextPageError ? 'Retry' : 'Show more'}
                busy={search.isFetchingNextPage}
                onPress={() => void search.fetchNextPage()}
              />
            </View>
          )}
          {unseen.length > 0 && (
            <Section title="Not fully searched">
              {unseen.map((document) => (
                <DocumentRow key={document.id} document={document} beside={beside} />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ more: { gap: space.sm, marginTop: space.lg } });
