import type { ProjectDocument } from '@leads/contract/documents/document';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProject } from '../../api/catalogue';
import { errorMessage } from '../../api/errors';
import { useCacheState } from '../../api/offline/hooks';
import { useIsOnline } from '../../api/online';
import { useDocumentCache } from '../../api/session';
import { cacheFiles } from '../../platform/device-files';
import { Button } from '../../ui/button';
import { joinFacts } from '../../ui/format/line';
import { formatSize } from '../../ui/format/size';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { size, space, themedStyles } from '../../ui/theme';
import { planDownload, refusalOf } from './download-plan';

interface Props {
  projectId: string;
  documents: ProjectDocument[];
}

function ProgressBar({ share }: { share: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(share * 100);
  return (
    <View
      role="progressbar"
      aria-label="Download"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** Says how much of a project's documents is on the device, and offers to save the rest. */
export function DownloadAll({ projectId, documents }: Props): ReactElement {
  const styles = useStyles();
  const cache = useDocumentCache();
  const isOnline = useIsOnline();
  const projectTitle = useProject(projectId).data?.title ?? '';
  const { cached = [], failure } = useCacheState();
  const [refusal, setRefusal] = useState<string>();
  const plan = planDownload(documents, cached);
  const { savedCount, underWay, totalBytes, receivedBytes } = plan;
  const total = formatSize(totalBytes);
  const saved = `${savedCount} of ${documents.length} saved`;
  const showError = (error: unknown): void => setRefusal(errorMessage(error));

  async function start(): Promise<void> {
    const reason = refusalOf(documents, plan, await cacheFiles.freeBytes());
    setRefusal(reason);
    if (!reason) await cache.request(documents.map((each) => ({ ...each, projectTitle })));
  }

  if (savedCount === documents.length) {
    return (
      <View style={styles.line}>
        <Icon glyph={CircleCheck} size={18} color="good" />
        <Text variant="detail" color="quietInk" role="status" style={styles.status}>
          {joinFacts('All saved on this device', total)}
        </Text>
      </View>
    );
  }

  if (underWay.length > 0) {
    const retry = <Button variant="plain" label="Retry" onPress={() => void cache.resume()} />;
    return (
      <View style={styles.stack}>
        <View style={styles.line}>
          <View style={styles.status}>
            <Text variant="label" role="status">
              {isOnline && !failure ? 'Downloading' : 'Download paused'}
            </Text>
            <Text variant="detail" color="quietInk">
              {joinFacts(saved, `${formatSize(receivedBytes)} of ${total}`)}
            </Text>
          </View>
          <Button label="Cancel" onPress={() => void cache.remove(underWay).catch(showError)} />
        </View>
        <ProgressBar share={receivedBytes / totalBytes} />
        {isOnline && !!failure && <Notice tone="warning" message={failure} action={retry} />}
      </View>
    );
  }

  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        <Text variant="detail" color="quietInk" style={styles.status}>
          {joinFacts(saved, `${total} in all`)}
        </Text>
        <Button
          label="Download all"
          icon={Download}
          disabled={!isOnline}
          onPress={() => void start().catch(showError)}
        />
      </View>
      {!!refusal && <Notice tone="danger" message={refusal} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { gap: space.sm },
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  status: { flex: 1 },
  track: { height: space.xs, backgroundColor: colors.rule },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
