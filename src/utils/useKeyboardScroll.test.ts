import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { spacing } from '../theme';
import { useKeyboardScroll } from './useKeyboardScroll';

const FIELD_OFFSET = 300;

function renderForm() {
    const { scrollViewProps, onFieldLayout } = renderHook(useKeyboardScroll).result.current;
    const scrollTo = jest.fn();
    scrollViewProps.ref.current = { scrollTo };
    onFieldLayout({ nativeEvent: { layout: { y: FIELD_OFFSET } } });
    return { scrollTo, reportLayout: scrollViewProps.onLayout };
}

function showKeyboard() {
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 280 } });
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide'));

test('scrolls to the field when the keyboard opens', () => {
    const { scrollTo } = renderForm();

    showKeyboard();

    expect(scrollTo).toHaveBeenCalledWith({ y: FIELD_OFFSET - spacing.sm });
});

test('scrolls again when the scroll view shrinks after the keyboard has opened', () => {
    const { scrollTo, reportLayout } = renderForm();
    showKeyboard();
    scrollTo.mockClear();

    reportLayout();

    expect(scrollTo).toHaveBeenCalledWith({ y: FIELD_OFFSET - spacing.sm });
});

test('does not scroll without a keyboard', () => {
    const { scrollTo, reportLayout } = renderForm();

    reportLayout();

    expect(scrollTo).not.toHaveBeenCalled();
});
