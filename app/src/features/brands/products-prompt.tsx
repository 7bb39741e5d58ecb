import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrands } from '../../api/brands';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/theme';

/** Shown until the team has listed something. */
export function ProductsPrompt(): ReactElement | null {
  if (useBrands().data?.items.length !== 0) return null;
  return (
    <View style={styles.prompt}>
      <Notice
        message="List the brands you sell to see where you are specified, and who is there instead."
        action={<Button label="Add brands" variant="plain" href="/products" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: space.sm } });
