import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import NativePager from 'react-native-pager-view';

import { Pager } from './Pager';

function renderPager() {
    const props = { ref: createRef(), onPageSelected: jest.fn(), onPageScroll: jest.fn() };
    render(
        <Pager initialPage={0} {...props}>
            <Text key='tasks'>Tasks</Text>
            <Text key='gallery'>Gallery</Text>
        </Pager>,
    );
    return { ...props, nativePager: screen.UNSAFE_getByType(NativePager) };
}

test('reports the selected index', () => {
    const { nativePager, onPageSelected } = renderPager();

    fireEvent(nativePager, 'pageSelected', { nativeEvent: { position: 1 } });

    expect(onPageSelected).toHaveBeenCalledWith(1);
});

test('reports the scroll position as a fractional index', () => {
    const { nativePager, onPageScroll } = renderPager();

    fireEvent(nativePager, 'pageScroll', { nativeEvent: { position: 1, offset: 0.25 } });

    expect(onPageScroll).toHaveBeenCalledWith(1.25);
});

test('exposes only the selected page to screen readers', () => {
    const { nativePager } = renderPager();

    fireEvent(nativePager, 'pageSelected', { nativeEvent: { position: 1 } });

    expect(screen.getByText('Gallery')).toBeOnTheScreen();
    expect(screen.queryByText('Tasks')).toBeNull();
});

test('setPage moves the native pager', () => {
    const { nativePager, ref } = renderPager();
    const setPage = jest.spyOn(nativePager.instance, 'setPage');

    ref.current.setPage(1);

    expect(setPage).toHaveBeenCalledWith(1);
});
