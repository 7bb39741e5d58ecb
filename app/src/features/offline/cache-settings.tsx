import { limits } from '@leads/contract/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCacheState } from '../../api/offline/hooks';
import { bytesUsed } from '../../api/offline/room';
import { useDocumentCache } from '../../api/session';
import { Button } from '../../ui/button';
import { plural } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { formatSize } from '../../ui/format/size';
import { Question } from '../../ui/question';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';

export function CacheSettings(): ReactElement {
  const cache = useDocumentCache();
  const { cached = [] } = useCacheState();
  const [isAsking, setIsAsking] = useState(false);
  const count = cached.filter(({ hasFile }) => hasFile).length;
  const used = `${formatSize(bytesUsed(cached))} of ${formatSize(limits.documentCacheBytes)}`;

  function clear(): void {
    setIsAsking(false);
    cache.clear().catch(() => showToast('The document cache was not cleared. Please try again.'));
  }

  return (
    <Section title="Saved on this device">
      <View style={styles.body}>
        <View>
          <Text role="status">
            {cached.length > 0 ? joinFacts(plural(count, 'document'), used) : 'No documents saved'}
          </Text>
          <Text variant="detail" color="quietInk">
            Documents that you open are kept for reading offline. Those opened longest ago make room
            for new ones.
          </Text>
        </View>
        <View style={styles.actions}>
          {isAsking ? (
            <Question
              text="They will need a connection to open again."
              no="Keep"
              yes="Clear"
              onNo={() => setIsAsking(false)}
              onYes={clear}
            />
          ) : (
            <Button
              label="Clear document cache"
              disabled={cached.length === 0}
              onPress={() => setIsAsking(true)}
            />
          )}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingTop: space.md },
  actions: { flexDirection: 'row' },
});
