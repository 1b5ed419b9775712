import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { listInaccessibleControls } from '../../../test/listInaccessibleControls';
import '../../translations';
import { DropdownField } from './DropdownField';

const options = [
  { value: '1', label: 'Meskerem' },
  { value: '2', label: 'Tikimt' },
];

function openDropdown() {
  // The dropdown renders its list only after it has been measured.
  View.prototype.measureInWindow.mockImplementation(onMeasured => onMeasured(0, 0, 160, 50));
  render(<DropdownField label="Month" options={options} value="2" onChange={jest.fn()} />);
  fireEvent.press(screen.getByLabelText('Month: Tikimt'));
}

it('exposes its field and options to screen readers', () => {
  openDropdown();

  expect(screen.getAllByRole('button')).toHaveLength(1 + options.length);
  expect(listInaccessibleControls()).toEqual([]);
});

it('marks the current option as selected', () => {
  openDropdown();

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Tikimt');
});

it("closes on VoiceOver's escape gesture", () => {
  openDropdown();

  fireEvent(screen.getByText('Meskerem'), 'accessibilityEscape');

  expect(screen.queryByText('Meskerem')).not.toBeOnTheScreen();
});
