import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useGutter, useIsDesktop } from './layout';
import { Text } from './text';
import { floatingShadow, radius, space, themedStyles } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** Keeps one height, so that a field stays put while what it finds comes and goes below it. */
  tall?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a dialog on the desktop, open for as long as it is mounted.
 * Modal holds the focus inside, gives it back afterwards, and closes on Escape or Android's Back.
 */
export function Sheet({ title, onClose, footer, tall, children }: Props): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const isInFront = useIsFocused();
  const insets = useSafeAreaInsets();
  const gutter = { paddingHorizontal: useGutter() };
  return (
    <Modal
      // A tapped notification or a link opens a screen, which a modal would cover.
      visible={isInFront}
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          isDesktop && styles.centred,
          {
            paddingTop: insets.top + space.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isDesktop ? styles.dialog : { paddingBottom: insets.bottom },
            tall && (isDesktop ? styles.tallDialog : styles.tall),
          ]}
        >
          <View style={[styles.header, gutter]}>
            <Text variant="title" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} style={styles.close} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, gutter]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, gutter]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // In the dark, the scrim and the shadow do not part a sheet from what is behind it.
    borderTopWidth: 1,
    borderColor: colors.rule,
    boxShadow: floatingShadow,
  },
  dialog: {
    width: 600,
    marginBottom: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  tall: { flexGrow: 1 },
  tallDialog: { height: 640 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  title: { flex: 1 },
  close: { marginRight: -space.md },
  content: { paddingBottom: space.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
