import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

/** Covers the several layout passes in which the sortable list measures a new row. */
const ANCHOR_DURATION_MS = 600;

/**
 * Checking a template grows the list above it, which would move the checkbox away from under the finger. After
 * `anchorScrollPosition`, a change in that list's height is scrolled away.
 */
export function useScrollAnchor() {
    const scrollRef = useAnimatedRef<ScrollView>();
    const scrollOffset = useRef(0);
    const listHeight = useRef(0);
    const anchor = useRef({ offsetFromListEnd: 0, expiresAt: 0 });

    function anchorScrollPosition() {
        anchor.current = {
            offsetFromListEnd: scrollOffset.current - listHeight.current,
            expiresAt: Date.now() + ANCHOR_DURATION_MS,
        };
    }

    function onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
    }

    function onListLayout(event: LayoutChangeEvent) {
        listHeight.current = event.nativeEvent.layout.height;
        if (Date.now() < anchor.current.expiresAt) {
            scrollOffset.current = Math.max(0, listHeight.current + anchor.current.offsetFromListEnd);
            scrollRef.current?.scrollTo({ y: scrollOffset.current, animated: false });
        }
    }

    return { scrollRef, anchorScrollPosition, onScroll, onListLayout };
}
