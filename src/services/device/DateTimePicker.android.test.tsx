import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './DateTimePicker';

// On Android the library needs its native modules as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => ({
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open: openDialog, dismiss: dismissDialog } = DateTimePickerAndroid;

function renderPicker(value = '2027-07-17T14:00', bounds = {}) {
    const props = { value: new Date(value), onChange: jest.fn(), onDismiss: jest.fn(), ...bounds };
    render(<DateTimePicker locale='en' accessibilityLabel='End' {...props} />);
    return props;
}

/** Confirms the open dialog with a local date and time. */
async function confirmDialog(localDateTime) {
    await act(async () => openDialog.mock.lastCall[0].onValueChange({}, new Date(localDateTime)));
}

async function cancelDialog() {
    await act(async () => openDialog.mock.lastCall[0].onDismiss());
}

test('asks for the date and then for the time', async () => {
    renderPicker();

    await confirmDialog('2027-07-18T14:00');

    expect(openDialog.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
});

test.each([
    ['an ordinary night', '2027-07-17', '2027-07-18', '2027-07-18T04:00+02:00'],
    ['the night the clocks go forward', '2027-03-27', '2027-03-28', '2027-03-28T04:00+02:00'],
    ['the night the clocks go back', '2027-10-30', '2027-10-31', '2027-10-31T04:00+01:00'],
])('Sunday 04:00 is that time on the clock after %s', async (_name, saturday, sunday, expected) => {
    const { onChange } = renderPicker(`${saturday}T20:00`);

    await confirmDialog(`${sunday}T20:00`);
    await confirmDialog(`${saturday}T04:00`);

    expect(onChange.mock.calls).toEqual([[new Date(expected)]]);
});

test('a time before the minimum becomes the minimum', async () => {
    const minimumDate = new Date('2027-07-17T12:00');
    const { onChange } = renderPicker('2027-07-17T14:00', { minimumDate });

    await confirmDialog('2027-07-17T14:00');
    await confirmDialog('2027-07-17T09:00');

    expect(onChange).toHaveBeenCalledWith(minimumDate);
});

test('cancelling the time dialog changes nothing', async () => {
    const { onChange, onDismiss } = renderPicker();
    await confirmDialog('2027-07-18T14:00');

    await cancelDialog();

    expect(onChange).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a re-render does not reopen the dialog', () => {
    const props = renderPicker();

    screen.rerender(<DateTimePicker {...props} value={new Date(props.value)} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
    renderPicker();

    screen.unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
});
