import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ThemeProvider } from '@/theme/ThemeProvider';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const props = { title: 'Due date', value: '2027-03-05', onSelect: jest.fn(), onDismiss: jest.fn() };

function getCalendar() {
  return screen.UNSAFE_getByType(DateTimePicker);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.clearAllMocks());

it('shows the title', () => {
  render(<IosDatePicker {...props} />);

  expect(screen.getByRole('heading', { name: 'Due date' })).toBeVisible();
});

it('gives the calendar local dates', () => {
  render(<IosDatePicker {...props} minimumDate="2027-03-01" />);

  expect(getCalendar().props).toMatchObject({
    value: new Date(2027, 2, 5),
    minimumDate: new Date(2027, 2, 1),
  });
});

it("follows the app's theme", () => {
  render(
    <ThemeProvider preference="dark">
      <IosDatePicker {...props} />
    </ThemeProvider>,
  );

  expect(getCalendar().props).toMatchObject({ themeVariant: 'dark', accentColor: '#4BA3F4' });
});

it('reports the last tapped day on Done', () => {
  render(<IosDatePicker {...props} />);
  fireEvent(getCalendar(), 'valueChange', {}, new Date(2027, 2, 8));
  fireEvent(getCalendar(), 'valueChange', {}, new Date(2027, 2, 9, 23));

  pressButton('Done');

  expect(props.onSelect.mock.calls).toEqual([['2027-03-09']]);
});

it.each([
  [undefined, '2027-03-05'],
  ['2027-03-01', '2027-03-05'],
  ['2027-03-10', '2027-03-10'],
])('with minimumDate %p and no tap, reports %s on Done', (minimumDate, expectedDate) => {
  render(<IosDatePicker {...props} minimumDate={minimumDate} />);

  pressButton('Done');

  expect(props.onSelect).toHaveBeenCalledWith(expectedDate);
});

it('discards the tapped day on Cancel', () => {
  render(<IosDatePicker {...props} />);
  fireEvent(getCalendar(), 'valueChange', {}, new Date(2027, 2, 9));

  pressButton('Cancel');

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onSelect).not.toHaveBeenCalled();
});

it.each([
  [320, 0.8],
  [430, 1],
])('on a screen of width %i, scales a calendar of width 400 by %d', (width, expectedScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  render(<IosDatePicker {...props} />);

  fireEvent(getCalendar(), 'layout', { nativeEvent: { layout: { width: 400 } } });

  expect(getCalendar()).toHaveStyle({ transform: [{ scale: expectedScale }] });
});
