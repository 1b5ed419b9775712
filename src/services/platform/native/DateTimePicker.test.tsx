import { render, screen } from '@testing-library/react-native';
import '../../../translations';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

it("opens on the value's day in a time zone west of UTC", () => {
  render(<DateTimePicker isOpen mode="date" value="2027-01-11" {...handlers} />);

  expect(screen.root.props.date).toEqual(new Date(2027, 0, 11));
});

it.each([
  ['date', '2027-01-12'],
  ['time', '23:30'],
] as const)('confirms the wall-clock %s', (mode, expected) => {
  render(<DateTimePicker isOpen mode={mode} value={expected} {...handlers} />);

  screen.root.props.onConfirm(new Date(2027, 0, 12, 23, 30));

  expect(handlers.onConfirm).toHaveBeenLastCalledWith(expected);
});
