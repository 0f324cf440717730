import { useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { spacing } from '../theme';

/** Scrolls to a field when the keyboard opens. `onFieldLayout` belongs on a direct child of the scroll view. */
export function useKeyboardScroll() {
    const scrollRef = useRef<ScrollView>(null);
    const fieldOffset = useRef(0);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () =>
            scrollRef.current?.scrollTo({ y: fieldOffset.current - spacing.sm }),
        );
        return () => subscription.remove();
    }, []);

    function onFieldLayout(event: LayoutChangeEvent) {
        fieldOffset.current = event.nativeEvent.layout.y;
    }

    return { scrollRef, onFieldLayout };
}
