import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './date-field';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('opening the picker chooses a day only on an iPhone, whose calendar has no OK or Cancel', () => {
  const onChange = jest.fn();
  render(<DateField label="Bids from" value="" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Bids from: Any date' }));

  expect(onChange).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
