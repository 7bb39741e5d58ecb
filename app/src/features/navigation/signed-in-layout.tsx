import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function SignedInLayout(): ReactElement {
  return (
    <View style={styles.layout}>
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
