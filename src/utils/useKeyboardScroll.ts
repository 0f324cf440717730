import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { spacing } from '../theme';

/** Scrolls to a field when the keyboard opens. `onFieldLayout` belongs on a direct child of the scroll view. */
export function useKeyboardScroll() {
    const scrollRef = useRef<ScrollView>(null);
    const fieldOffset = useRef(0);

    function scrollToField() {
        if (Keyboard.isVisible()) {
            scrollRef.current?.scrollTo({ y: fieldOffset.current - spacing.sm });
        }
    }

    const handleKeyboardShown = useEffectEvent(scrollToField);
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
        return () => subscription.remove();
    }, []);

    function onFieldLayout(event: LayoutChangeEvent) {
        fieldOffset.current = event.nativeEvent.layout.y;
        scrollToField();
    }

    // On Android the scroll view shrinks only after `keyboardDidShow`, and has no room to scroll before that.
    return { scrollViewProps: { ref: scrollRef, onLayout: scrollToField }, onFieldLayout };
}
