import Building2 from 'lucide-react-native/icons/building-2';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocument } from '../../api/documents';
import { HeaderButton } from '../../ui/header-button';
import { useIsDesktop } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { linkTo } from '../navigation/links';
import { useRouteParams, useSetRouteParams } from '../navigation/route-params';
import { DocumentBrowser } from './document-browser';
import { PageSkeleton } from './page-skeleton';
import { documentsHref, parsePage, type Place } from './place';
import { Reader } from './reader';

/** Safari refuses a page that rewrites its address more than a few times a second. */
const ADDRESS_DELAY_MS = 350;

function useAddressOf({ documentId, page, query }: Place): void {
  const setParams = useSetRouteParams();
  useEffect(() => {
    const params = { id: documentId, page: page?.toString(), q: query || undefined };
    const timer = setTimeout(() => setParams(params), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [setParams, documentId, page, query]);
}

export function ViewerScreen(): ReactElement {
  const { id, page = '', q = '' } = useRouteParams<{ id: string; page?: string; q?: string }>();
  // Where the reader was sent, and where it has got to since. The address follows the second.
  const [sentTo, setSentTo] = useState<Place>({
    documentId: id,
    page: parsePage(String(page)),
    query: String(q),
  });
  const [place, setPlace] = useState(sentTo);
  const [listQuery, setListQuery] = useState(String(q));
  useAddressOf(place);

  const isDesktop = useIsDesktop();
  const document = useDocument(sentTo.documentId);
  const { title = 'Document', projectId, projectTitle } = document.data ?? {};

  function open(next: Place): void {
    setSentTo({ ...next });
    setPlace(next);
  }

  return (
    <Screen
      title={title}
      subtitle={projectTitle}
      parent={projectId ? documentsHref(projectId, listQuery) : '/search'}
      actions={
        !!projectId && (
          <HeaderButton label="Open project" icon={Building2} href={linkTo('project', projectId)} />
        )
      }
    >
      <View style={styles.columns}>
        {isDesktop && projectId && (
          <DocumentBrowser
            projectId={projectId}
            query={listQuery}
            onSearch={setListQuery}
            beside={{ documentId: place.documentId, page: place.page, open }}
          />
        )}
        <View style={styles.reader}>
          <QueryView query={document} skeleton={<PageSkeleton />}>
            {(shown) =>
              document.isPlaceholderData ? (
                <PageSkeleton />
              ) : (
                <Reader
                  key={shown.id + shown.hash}
                  document={shown}
                  sentTo={sentTo}
                  onMove={setPlace}
                />
              )
            }
          </QueryView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  reader: { flex: 1 },
});
