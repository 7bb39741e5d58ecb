import { limits } from '@leads/contract/limits';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isSearchable, useDocuments } from '../../api/documents';
import { EmptyState } from '../../ui/empty-state';
import { useGutter, useIsDesktop } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Page } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { DownloadAll } from '../offline/download-all';
import { DocumentList } from './document-list';
import { HitList } from './hit-list';
import { KeywordBox } from './keyword-box';
import type { ViewerBeside } from './place';

interface Props {
  projectId: string;
  query: string;
  onSearch: (query: string) => void;
  beside?: ViewerBeside;
}

/** A project's documents, or the hits in them: a phone's whole screen, a column on the desktop. */
export function DocumentBrowser({ projectId, query, onSearch, beside }: Props): ReactElement {
  const styles = useStyles();
  const documents = useDocuments(projectId);
  const hasQuery = isSearchable(query);
  return (
    <View style={useIsDesktop() ? styles.column : styles.whole}>
      <View style={[styles.search, { paddingHorizontal: useGutter() }]}>
        <KeywordBox label="Search inside all documents" query={query} onSearch={onSearch} />
        {query !== '' && !hasQuery && (
          <Text variant="detail" color="quietInk" role="status">
            Type at least {limits.documentQueryMinCharacters} characters
          </Text>
        )}
      </View>
      <Page key={hasQuery ? query : ''}>
        <QueryView query={documents}>
          {(all) => {
            if (all.length === 0) {
              const message = 'Specifications, plans and addenda appear here as they are issued.';
              return <EmptyState icon={Files} title="No documents yet" message={message} />;
            }
            if (hasQuery) {
              return (
                <HitList projectId={projectId} query={query} documents={all} beside={beside} />
              );
            }
            return (
              <>
                <DownloadAll projectId={projectId} documents={all} />
                <DocumentList documents={all} beside={beside} />
              </>
            );
          }}
        </QueryView>
      </Page>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  whole: { flex: 1 },
  column: { width: '32%', maxWidth: 420, borderRightWidth: 1, borderColor: colors.rule },
  search: { gap: space.xs, paddingVertical: space.sm },
}));
