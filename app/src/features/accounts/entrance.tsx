import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDocumentTitle } from '../../ui/document-title';
import { useIsDesktop } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { Cover, Masthead } from './cover';
import { Elevation } from './elevation';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

/** The frame of every screen that comes before the content. */
export function Entrance({ title, lead, children }: Props): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useDocumentTitle(title);
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {isDesktop && <Cover />}
      <KeyboardAvoidingView behavior="padding" style={styles.pane}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scroll, { paddingBottom: bottom + space.lg }]}
        >
          <View style={[styles.column, isDesktop && styles.centred]}>
            {!isDesktop && <Masthead />}
            <View style={styles.heading}>
              <Text variant="display" level={1}>
                {title}
              </Text>
              <Text color="quietInk">{lead}</Text>
            </View>
            {children}
            {!isDesktop && <Elevation />}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  pane: { flex: 1 },
  scroll: { flexGrow: 1, alignItems: 'center', padding: space.xl },
  column: { flexGrow: 1, width: '100%', maxWidth: 380, gap: space.lg },
  centred: { justifyContent: 'center' },
  heading: { gap: space.xs, marginVertical: space.sm },
}));
