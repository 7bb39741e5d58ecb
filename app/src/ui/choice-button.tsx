import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from './button';
import { Icon } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props<T> extends Omit<ComponentProps<typeof Button>, 'label' | 'onPress'> {
  title: string;
  /** What a screen reader says before the choice, where that is not the title. */
  name?: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** Shows the current choice, and opens a sheet of the others. */
export function ChoiceButton<T extends string>({
  title,
  name = title,
  options,
  value: current,
  onChange,
  ...look
}: Props<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(({ value }) => value === current)?.label ?? title;
  return (
    <>
      <Button
        label={chosen}
        aria-label={`${name}: ${chosen}`}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
        {...look}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {options.map(({ value, label }) => (
            <Row
              key={value}
              aria-pressed={value === current}
              accessibilityState={{ selected: value === current }}
              trailing={value === current && <Icon glyph={Check} color="accent" />}
              onPress={() => {
                setIsOpen(false);
                onChange(value);
              }}
            >
              <Text bold={value === current}>{label}</Text>
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
}
