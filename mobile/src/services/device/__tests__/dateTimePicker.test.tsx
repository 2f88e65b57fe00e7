import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { IosPicker, openAndroidDialog } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const request = { mode: 'datetime', value: '2027-01-21T09:00' };
const settings = { timeZone: 'Asia/Tokyo', uses24HourClock: true, firstWeekday: 1 };

describe('the iOS picker', () => {
  it('decodes the picked date in the given time zone', () => {
    const onChange = jest.fn();
    render(<IosPicker {...request} timeZone="Asia/Tokyo" onChange={onChange} />);
    const [{ timeZoneName, onValueChange }] = NativePicker.mock.lastCall;

    onValueChange({}, new Date('2027-01-20T23:30Z'));

    expect(timeZoneName).toBe('Asia/Tokyo');
    expect(onChange).toHaveBeenCalledWith('2027-01-21T08:30');
  });
});

describe('the Android picker', () => {
  function pickInNextDialog(timestamp) {
    DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) =>
      onValueChange({}, new Date(timestamp)),
    );
  }

  it('opens the time dialog on the picked date', async () => {
    pickInNextDialog('2027-01-19T09:00+09:00');
    pickInNextDialog('2027-01-19T20:15+09:00');

    expect(await openAndroidDialog(request, settings)).toBe('2027-01-19T20:15');
    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      mode: 'time',
      value: new Date('2027-01-19T09:00+09:00'),
      timeZoneName: 'Asia/Tokyo',
      is24Hour: true,
    });
  });

  it('picks nothing when the time dialog is dismissed', async () => {
    pickInNextDialog('2027-01-19T09:00+09:00');
    DateTimePickerAndroid.open.mockImplementationOnce(({ onDismiss }) => onDismiss());

    expect(await openAndroidDialog(request, settings)).toBeNull();
  });
});
