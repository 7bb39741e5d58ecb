import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { Field, useFieldStyles } from './text-field';
import { Touchable } from './touchable';

interface Props {
  label: string;
  shown: string;
  isEmpty?: boolean;
  error: string | undefined;
  trailing?: ReactNode;
  onPress: () => void;
  /** The picker, while it is open. */
  children: ReactNode;
}

/** A field on a phone whose value is chosen with one of the system's pickers. */
export function PickerField(props: Props): ReactElement {
  const { label, shown, isEmpty, error, trailing, onPress, children } = props;
  const field = useFieldStyles();
  return (
    <View style={styles.wide}>
      <Field label={label} error={error}>
        <View style={[field.box, !!error && field.invalid]}>
          <Touchable
            aria-label={`${label}: ${shown}`}
            onPress={onPress}
            style={[field.input, styles.centred]}
          >
            <Text color={isEmpty ? 'quietInk' : 'ink'}>{shown}</Text>
          </Touchable>
          {trailing}
        </View>
        {children}
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%' },
  centred: { justifyContent: 'center' },
});
