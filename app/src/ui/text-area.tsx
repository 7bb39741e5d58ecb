import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, plural } from './format/count';
import { Text } from './text';
import { Field, Input, type InputProps } from './text-field';

const SHOW_COUNT_FROM = 0.8;

interface Props extends InputProps {
  value: string;
  /** Text beyond it is kept and explained. `maxLength` would cut a paste short unnoticed. */
  limit: number;
}

export function TextArea({ limit, ...props }: Props): ReactElement {
  const { length } = props.value;
  const error =
    length > limit
      ? `The limit is ${formatCount(limit)} characters. Remove ${plural(length - limit, 'character')}.`
      : props.error;
  return (
    <Field label={props.label} error={error}>
      <Input {...props} multiline error={error} />
      {!error && length >= limit * SHOW_COUNT_FROM && (
        <Text variant="detail" color="quietInk" style={styles.count}>
          {`${plural(limit - length, 'character')} left`}
        </Text>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ count: { textAlign: 'right' } });
