import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import NativePager, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';

import type { PagerProps } from '../ports';

export function Pager({ ref, initialPage, scrollEnabled, onPageSelected, onPageScroll, style, children }: PagerProps) {
    const pagerRef = useRef<NativePager>(null);
    const [selectedIndex, setSelectedIndex] = useState(initialPage);

    useImperativeHandle(ref, () => ({ setPage: (index) => pagerRef.current?.setPage(index) }), []);

    function handlePageSelected({ nativeEvent }: PagerViewOnPageSelectedEvent): void {
        setSelectedIndex(nativeEvent.position);
        onPageSelected(nativeEvent.position);
    }

    return (
        <NativePager
            ref={pagerRef}
            initialPage={initialPage}
            scrollEnabled={scrollEnabled}
            onPageSelected={handlePageSelected}
            onPageScroll={({ nativeEvent }) => onPageScroll?.(nativeEvent.position + nativeEvent.offset)}
            style={style}
        >
            {children.map((page, index) => (
                <View key={page.key} collapsable={false} aria-hidden={index !== selectedIndex}>
                    {page}
                </View>
            ))}
        </NativePager>
    );
}
