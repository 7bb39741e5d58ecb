import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from './text';
import { space, themedStyles } from './theme';

const STARTS_AFTER = 12;
const DELETES_AFTER = 96;

type Props = PropsWithChildren<{ onDelete: () => void }>;

/** Deletes on a swipe to the left. Not everyone can swipe, so the row needs a button as well. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const start = useRef({ pageX: 0, pageY: 0 });

  function travel({ nativeEvent }: GestureResponderEvent): { left: number; down: number } {
    const { pageX, pageY } = start.current;
    return { left: pageX - nativeEvent.pageX, down: nativeEvent.pageY - pageY };
  }

  function settle(): void {
    const back = Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: false });
    back.start(() => setIsSwiping(false));
  }

  return (
    <View
      style={isSwiping && styles.clipped}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        const { left, down } = travel(event);
        return left > Math.max(STARTS_AFTER, 2 * Math.abs(down));
      }}
      onResponderGrant={() => setIsSwiping(true)}
      onResponderMove={(event) => offset.setValue(Math.min(0, -travel(event).left))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={settle}
      onResponderRelease={(event) => {
        if (travel(event).left > DELETES_AFTER) onDelete();
        settle();
      }}
    >
      {isSwiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <Text variant="label" color="ground">
            Delete
          </Text>
        </View>
      )}
      <Animated.View style={[isSwiping && styles.moving, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  clipped: { overflow: 'hidden' },
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    backgroundColor: colors.danger,
  },
  // Otherwise a mouse that lets go over the row would also click it.
  moving: { backgroundColor: colors.ground, pointerEvents: 'none' },
}));
