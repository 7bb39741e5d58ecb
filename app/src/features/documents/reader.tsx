import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Shortcut } from '../../../viewer/shortcuts';
import type { DocumentDetail } from '../../api/offline/shelf';
import { ViewerFrame } from '../../platform/viewer-frame';
import { useViewerShortcuts } from '../../platform/viewer-shortcuts';
import { Button, IconButton } from '../../ui/button';
import { ErrorState } from '../../ui/error-state';
import { useIsDesktop } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { NotSaved } from '../../ui/not-saved';
import { space, themedStyles } from '../../ui/theme';
import { KeywordBox } from './keyword-box';
import { OutlineSheet } from './outline-sheet';
import { PageJump } from './page-jump';
import { PageSkeleton } from './page-skeleton';
import type { Place } from './place';
import { HitStepper, PageControls } from './reader-controls';
import { searchCaveat } from './search-caveat';
import { SectionBar } from './section-bar';
import { ShortcutGuide } from './shortcut-guide';
import { useFind } from './use-find';
import { useViewer } from './use-viewer';

interface Props {
  document: DocumentDetail;
  /** Each new value moves the reader there. */
  sentTo: Place;
  onMove: (place: Place) => void;
}

function Setback({ message, retry }: { message: string; retry: () => void }): ReactElement {
  const action = <Button variant="plain" label="Retry" onPress={retry} />;
  return <Notice tone="danger" message={message} action={action} />;
}

/** One open document, with its find box and controls. */
export function Reader({ document, sentTo, onMove }: Props): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  const findBox = useRef<TextInput>(null);
  const [sheet, setSheet] = useState<'pageJump' | 'outline' | 'shortcuts'>();
  const viewer = useViewer(document, sentTo, perform);
  const find = useFind(document, sentTo, viewer);
  const { page, pageCount, failure, retry, send } = viewer;
  useViewerShortcuts(perform);

  useEffect(() => {
    if (pageCount) onMove({ documentId: document.id, page, query: find.query });
  }, [document.id, page, pageCount, find.query, sentTo, onMove]);

  function perform(action: Shortcut): void {
    if (!pageCount) return;
    const actions: Record<Shortcut, () => void> = {
      find: () => findBox.current?.focus(),
      nextHit: () => find.step('next'),
      previousHit: () => find.step('previous'),
      nextPage: () => send({ type: 'goTo', page: page + 1 }),
      previousPage: () => send({ type: 'goTo', page: page - 1 }),
      goToPage: () => setSheet('pageJump'),
      zoomIn: () => send({ type: 'zoom', change: 'in' }),
      zoomOut: () => send({ type: 'zoom', change: 'out' }),
      fit: () => send({ type: 'zoom', change: 'fit' }),
    };
    actions[action]();
  }

  function unopened(): ReactElement {
    if (viewer.isOutOfReach) return <NotSaved />;
    if (!failure) return <PageSkeleton />;
    return <ErrorState title="This document did not open" message={failure} onRetry={retry} />;
  }

  const goTo = (to: number): void => send({ type: 'goTo', page: to });
  const closeSheet = (): void => setSheet(undefined);
  const caveat = find.query !== '' && !find.total && !find.isLoading && searchCaveat(document);
  const pageControls = (
    <PageControls page={page} pageCount={pageCount} hasHits={!!find.total} onPress={perform} />
  );

  return (
    <>
      <View style={styles.topBar}>
        <View style={[styles.findBox, isDesktop && styles.narrow]}>
          <KeywordBox
            ref={findBox}
            label="Find in this document"
            query={find.query}
            onSearch={find.search}
            onRepeat={isDesktop ? () => find.step('next') : undefined}
          />
        </View>
        {isDesktop && (
          <>
            <HitStepper find={find} />
            <View style={styles.spacer} />
            {pageControls}
            <IconButton
              label="Keyboard shortcuts"
              icon={Keyboard}
              onPress={() => setSheet('shortcuts')}
            />
          </>
        )}
      </View>
      {document.sectionCount > 0 && (
        <SectionBar document={document} page={page} onPress={() => setSheet('outline')} />
      )}
      {!!caveat && <Notice tone="warning" message={caveat} />}
      {find.failure && <Setback {...find.failure} />}
      {!!pageCount && !!failure && <Setback message={failure} retry={retry} />}

      <View style={styles.desk}>
        <ViewerFrame key={viewer.frameKey} title={document.title} {...viewer.frameProps} />
        {!pageCount && <View style={[StyleSheet.absoluteFill, styles.desk]}>{unopened()}</View>}
      </View>

      {!isDesktop && (
        <View style={[styles.bottomBar, { paddingBottom: bottom + space.xs }]}>
          {pageControls}
          <HitStepper find={find} />
        </View>
      )}
      {sheet === 'pageJump' && !!pageCount && (
        <PageJump pageCount={pageCount} onJump={goTo} onClose={closeSheet} />
      )}
      {sheet === 'outline' && !!pageCount && (
        <OutlineSheet document={document} page={page} onJump={goTo} onClose={closeSheet} />
      )}
      {sheet === 'shortcuts' && <ShortcutGuide onClose={closeSheet} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  topBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  findBox: { flexGrow: 100, flexBasis: 180 },
  narrow: { maxWidth: 280 },
  spacer: { flexGrow: 1 },
  desk: { flex: 1, backgroundColor: colors.wash },
  bottomBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
