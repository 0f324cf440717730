import { useEffect, useEffectEvent, useRef } from 'react';
import { View, type ModalProps } from 'react-native';

/** Calls `onDismiss` once hidden, as iOS does and React Native's own mock does not. */
export function FakeModal({ visible = true, onDismiss, ...props }: ModalProps) {
    const wasVisible = useRef(visible);
    const reportDismissal = useEffectEvent(() => onDismiss?.());

    useEffect(() => {
        if (wasVisible.current && !visible) {
            reportDismissal();
        }
        wasVisible.current = visible;
    }, [visible]);

    return visible ? <View {...props} /> : null;
}
