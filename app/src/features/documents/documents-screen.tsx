import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProject } from '../../api/catalogue';
import { EmptyState } from '../../ui/empty-state';
import { useIsDesktop } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { themedStyles } from '../../ui/theme';
import { useRouteParams, useSetRouteParams } from '../navigation/route-params';
import { DocumentBrowser } from './document-browser';

export function DocumentsScreen(): ReactElement {
  const styles = useStyles();
  const setParams = useSetRouteParams();
  const { id, q = '' } = useRouteParams<{ id: string; q?: string }>();
  const project = useProject(id);
  return (
    <Screen
      title="Documents"
      subtitle={project.data?.title}
      parent={{ pathname: '/projects/[id]', params: { id } }}
    >
      <View style={styles.columns}>
        <DocumentBrowser
          projectId={id}
          query={String(q)}
          onSearch={(query) => setParams({ q: query || undefined })}
        />
        {useIsDesktop() && (
          <View style={styles.vacant}>
            <EmptyState
              icon={FileSearch}
              title="Choose what to read"
              message="Open a document, or search them all for a brand, a product or a section number."
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  vacant: { flex: 1, justifyContent: 'center', backgroundColor: colors.wash },
}));
