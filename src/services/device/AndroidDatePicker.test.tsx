import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const openMock = jest.mocked(DateTimePickerAndroid.open);
const props = { title: 'Due date', value: '2027-03-05', onSelect: jest.fn(), onDismiss: jest.fn() };

function getDialogOptions() {
  return openMock.mock.lastCall![0];
}

function confirmDialog(date: Date): void {
  getDialogOptions().onValueChange!(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog with local dates', () => {
  render(<AndroidDatePicker {...props} minimumDate="2027-03-01" />);

  expect(getDialogOptions()).toMatchObject({
    value: new Date(2027, 2, 5),
    minimumDate: new Date(2027, 2, 1),
  });
});

it.each([0, 23])('reports the local date of a selection at hour %i', (hour) => {
  render(<AndroidDatePicker {...props} />);

  confirmDialog(new Date(2027, 2, 9, hour));

  expect(props.onSelect).toHaveBeenCalledWith('2027-03-09');
});

it('reports a cancelled dialog', () => {
  render(<AndroidDatePicker {...props} />);

  getDialogOptions().onDismiss!();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('reports a dialog that cannot open as dismissed', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  render(<AndroidDatePicker {...props} />);

  getDialogOptions().onError!(new Error('E_NO_ACTIVITY'));

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a callback changes', () => {
  render(<AndroidDatePicker {...props} />);

  screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

  expect(openMock).toHaveBeenCalledTimes(1);
});

it('reports to the latest callback', () => {
  const latestOnSelect = jest.fn();
  render(<AndroidDatePicker {...props} />);
  screen.rerender(<AndroidDatePicker {...props} onSelect={latestOnSelect} />);

  confirmDialog(new Date(2027, 2, 9));

  expect(latestOnSelect).toHaveBeenCalledWith('2027-03-09');
});

it('closes the dialog on unmount', () => {
  render(<AndroidDatePicker {...props} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
