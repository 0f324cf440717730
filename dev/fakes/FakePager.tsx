import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { PagerProps } from '../../src/services/ports';

/** Mounts every page and exposes the selected one. `swipeToPage` in dev/testing drives it. */
export function FakePager({ ref, initialPage, scrollEnabled = true, style, children, ...callbacks }: PagerProps) {
    const [selectedIndex, setSelectedIndex] = useState(initialPage);

    function selectPage(index: number): void {
        setSelectedIndex(index);
        callbacks.onPageScroll?.(index);
        callbacks.onPageSelected(index);
    }

    useImperativeHandle(ref, () => ({ setPage: selectPage }));

    return (
        <View
            testID='pager'
            style={style}
            onAccessibilityAction={({ nativeEvent }) => scrollEnabled && selectPage(Number(nativeEvent.actionName))}
        >
            {children.map((page, index) => (
                <View key={page.key} aria-hidden={index !== selectedIndex}>
                    {page}
                </View>
            ))}
        </View>
    );
}
