import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { crashReporter } from '../../platform/crash-reporter';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { space, themedStyles } from '../../ui/theme';
import { useScreenTag } from './screen-tag';

/** Stands in for whatever threw. It needs none of the app's providers, which may be what did. */
export function Crash({
  error,
  retry,
  children,
}: PropsWithChildren<ErrorBoundaryProps>): ReactElement {
  const styles = useStyles();
  useScreenTag();
  useEffect(() => crashReporter.report(error), [error]);
  return (
    <ScrollView role="alert" contentContainerStyle={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="This screen could not be shown. Your notes and follows are safe."
        action={
          <View style={styles.actions}>
            <Button label="Try again" onPress={() => void retry()} />
            {children}
          </View>
        }
      />
    </ScrollView>
  );
}

/** When only one screen has failed, the rest of the app can still be reached. */
export function ScreenCrash(props: ErrorBoundaryProps): ReactElement {
  const router = useRouter();
  return (
    <Crash {...props}>
      <Button label="Go to Today" onPress={() => router.dismissTo('/')} />
    </Crash>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.ground },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
}));
