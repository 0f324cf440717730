import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './DateTimePicker';

function renderPicker() {
    const onChange = jest.fn();
    render(
        <DateTimePicker
            value={new Date('2027-10-30T18:00Z')}
            locale='de'
            accessibilityLabel='End'
            onChange={onChange}
        />,
    );
    return { onChange, wheel: screen.getByLabelText('End') };
}

test('shows one dark wheel for the date and the time', () => {
    expect(renderPicker().wheel.props).toMatchObject({ mode: 'datetime', displayIOS: 'spinner', themeVariant: 'dark' });
});

test('reports the chosen instant, also in the hour that occurs twice', () => {
    const { onChange, wheel } = renderPicker();
    const instant = new Date('2027-10-31T02:30+01:00');

    fireEvent(wheel, 'change', { nativeEvent: { timestamp: instant.getTime(), utcOffset: 60 } });

    expect(onChange).toHaveBeenCalledWith(instant);
});
