import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useIsDesktop } from './layout';
import { Text } from './text';
import { floatingShadow, radius, size, space, themedStyles } from './theme';

interface Action {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: Action): void {
  Toast.show({ text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
}

export function hideToast(): void {
  Toast.hide();
}

function Message({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: Action }>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.toast}>
      <Text color="ground" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          style={({ pressed }) => [styles.action, pressed && styles.dimmed]}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" color="ground" style={styles.underlined}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const config = { message: (params: Parameters<typeof Message>[0]) => <Message {...params} /> };
const ABOVE_TAB_BAR = 72;

export function ToastHost(): ReactElement {
  const offset = useSafeAreaInsets().bottom + (useIsDesktop() ? space.xl : ABOVE_TAB_BAR);
  return <Toast type="message" config={config} position="bottom" bottomOffset={offset} />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
  dimmed: { opacity: 0.75 },
}));
