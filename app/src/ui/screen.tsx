import { useIsFocused, useRouter, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useDocumentTitle } from './document-title';
import { joinFacts } from './format/line';
import { useGutter, useIsDesktop } from './layout';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';
import { size, space, themedStyles } from './theme';

/** About where the name at the top of a page has left the screen. */
const PAST_NAME = 64;

const ReportScrolled = createContext<(isPastName: boolean) => void>(() => undefined);

interface ScreenProps {
  title: string;
  /** What the screen is part of, such as a document's project. */
  subtitle?: string;
  /** Heads the `Page`, and takes the title's place once it has scrolled away. */
  name?: string;
  /** For the browser's tab, where `title` says too little. */
  documentTitle?: string;
  /** Shows Back, which leads here when the screen was opened by a link and has no history. */
  parent?: Href;
  actions?: ReactNode;
  children: ReactNode;
}

/** A header, and below it the children, which do their own scrolling (see `Page`). */
export function Screen({
  title,
  subtitle,
  name,
  documentTitle = name ?? joinFacts(title, subtitle),
  parent,
  actions,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const gutter = useGutter();
  const isDesktop = useIsDesktop();
  const isFocused = useIsFocused();
  const [isPastName, setIsPastName] = useState(false);
  useDocumentTitle(documentTitle);
  return (
    <KeyboardAvoidingView
      role="main"
      // Drawn edge to edge, an Android window no longer shrinks for the keyboard.
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View
        style={[
          styles.header,
          { paddingHorizontal: gutter },
          parent ? styles.ruled : [styles.tab, { paddingTop: isDesktop ? space.lg : space.sm }],
        ]}
      >
        {parent && <BackButton parent={parent} />}
        <View style={parent ? styles.title : styles.tabTitle}>
          <Text
            variant={parent ? 'name' : 'display'}
            level={1}
            aria-label={name && title}
            numberOfLines={1}
          >
            {isPastName && name ? name : title}
          </Text>
          {!!subtitle && (
            <Text variant="detail" color="quietInk" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {isFocused && (
        <OfflineBanner style={{ marginHorizontal: gutter, marginVertical: space.sm }} />
      )}
      <ReportScrolled value={setIsPastName}>{children}</ReportScrolled>
    </KeyboardAvoidingView>
  );
}

function BackButton({ parent }: { parent: Href }): ReactElement {
  const router = useRouter();
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(parent));
  return <IconButton label="Back" icon={ArrowLeft} onPress={goBack} style={useStyles().back} />;
}

/** A scrolling column with margins, no wider than is comfortable to read. `wide` fits `Columns`. */
export function Page({ wide, children }: PropsWithChildren<{ wide?: boolean }>): ReactElement {
  const margins = {
    maxWidth: wide ? size.widePage : size.page,
    paddingHorizontal: useGutter(),
    paddingBottom: useSafeAreaInsets().bottom + space.xxxl,
  };
  const report = use(ReportScrolled);
  useEffect(() => () => report(false), [report]);
  return (
    <ScrollView
      onScroll={({ nativeEvent }) => report(nativeEvent.contentOffset.y > PAST_NAME)}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={margins}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  ruled: { borderBottomWidth: 1, borderColor: colors.rule },
  back: { marginLeft: -space.md },
  // A tab's title is never cut short: where there is no room, its actions go below it.
  tab: { flexWrap: 'wrap', paddingBottom: space.xs },
  title: { flex: 1 },
  tabTitle: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -space.sm,
  },
}));
