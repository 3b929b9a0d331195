import { fireEvent, render, screen } from '@testing-library/react-native';

import '../i18n/i18n';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

function renderPicker(onConfirm = jest.fn()) {
  render(
    <NativeDatePicker
      title="Date of birth"
      mode="date"
      value="2015-01-02"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );
  return screen.UNSAFE_getByType('DateTimePicker');
}

it('opens on the field’s calendar date in the phone’s time zone', () => {
  expect(renderPicker().props.value.toDateString()).toBe('Fri Jan 02 2015');
});

it.each([0, 23])('returns the calendar date that was picked at local hour %i', (hour) => {
  const onConfirm = jest.fn();

  fireEvent(renderPicker(onConfirm), 'valueChange', {}, new Date(2015, 0, 2, hour));

  expect(onConfirm).toHaveBeenCalledWith('2015-01-02');
});

it('lets Android select a date before 1970', () => {
  expect(renderPicker().props.minimumDate.getTime()).toBeLessThan(new Date(1962, 5, 15).getTime());
});

it('keeps the callbacks of Android’s open dialog across a re-render', () => {
  const { onValueChange } = renderPicker().props;

  screen.rerender(
    <NativeDatePicker
      title="Date of birth"
      mode="date"
      value="2015-01-02"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.UNSAFE_getByType('DateTimePicker').props.onValueChange).toBe(onValueChange);
});
