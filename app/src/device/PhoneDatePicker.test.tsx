import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhoneDatePicker } from './PhoneDatePicker';

const LATE_ON_THE_19TH = new Date(2027, 6, 19, 23, 59);
const handlers = () => ({ onPick: jest.fn(), onClose: jest.fn() });
const picker = (props) => <PhoneDatePicker label="Use by" day="2027-07-10" {...props} />;

if (Platform.OS === 'android') {
  test("redrawing the form does not reset the open dialog, which gives the day on the phone's calendar", () => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
    const latest = handlers();
    render(picker(handlers())).rerender(picker(latest));
    expect(open).toHaveBeenCalledTimes(1);

    open.mock.calls[0][0].onValueChange({}, LATE_ON_THE_19TH);
    expect(latest.onPick).toHaveBeenCalledWith('2027-07-19');
    expect(latest.onClose).toHaveBeenCalled();
  });
} else {
  test("the calendar gives the day on the phone's calendar, and stays open", () => {
    const { onPick, onClose } = handlers();
    render(picker({ onPick, onClose }));
    fireEvent(screen.getByLabelText('Use by'), 'change', {
      nativeEvent: { timestamp: LATE_ON_THE_19TH.getTime() },
    });
    expect(onPick).toHaveBeenCalledWith('2027-07-19');
    expect(onClose).not.toHaveBeenCalled();
  });
}
