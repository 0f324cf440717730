import { useImperativeHandle, useRef, useState, type CSSProperties, type PointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagerProps } from '../../../src/services/ports';

const DRAG_START_DISTANCE = 12;
const PAGE_CHANGE_FRACTION = 0.15;

/** Swipes with a mouse or a finger. Pages other than the selected one are inert. */
export function PreviewPager({ ref, initialPage, scrollEnabled = true, style, children, ...callbacks }: PagerProps) {
    const [selectedIndex, setSelectedIndex] = useState(initialPage);
    const [dragPosition, setDragPosition] = useState<number | null>(null);
    const dragStart = useRef<{ x: number; y: number } | null>(null);

    function clampPosition(position: number): number {
        return Math.max(0, Math.min(children.length - 1, position));
    }

    function selectPage(index: number): void {
        setSelectedIndex(index);
        callbacks.onPageScroll?.(index);
        callbacks.onPageSelected(index);
    }

    function handlePointerMove(event: PointerEvent): void {
        const { clientX, clientY, buttons, pointerId, currentTarget } = event;
        if (!dragStart.current || !scrollEnabled || buttons === 0) {
            return;
        }
        const distanceX = clientX - dragStart.current.x;
        const distanceY = clientY - dragStart.current.y;
        if (dragPosition === null && Math.abs(distanceX) < Math.max(DRAG_START_DISTANCE, Math.abs(distanceY))) {
            return;
        }
        // A native pager cancels its children's gestures. Here, no further event of the drag reaches them.
        currentTarget.setPointerCapture(pointerId);
        event.stopPropagation();
        const position = clampPosition(selectedIndex - distanceX / currentTarget.clientWidth);
        setDragPosition(position);
        callbacks.onPageScroll?.(position);
    }

    function finishDrag(): void {
        dragStart.current = null;
        if (dragPosition !== null) {
            const offset = dragPosition - selectedIndex;
            setDragPosition(null);
            selectPage(selectedIndex + (Math.abs(offset) > PAGE_CHANGE_FRACTION ? Math.sign(offset) : 0));
        }
    }

    useImperativeHandle(ref, () => ({ setPage: selectPage }));

    return (
        <View style={style}>
            <div
                data-testid='pager'
                style={viewportStyle}
                onPointerDownCapture={({ clientX, clientY }) => (dragStart.current = { x: clientX, y: clientY })}
                onPointerMoveCapture={handlePointerMove}
                onPointerUpCapture={finishDrag}
                onPointerCancelCapture={finishDrag}
                onDragStart={(event) => event.preventDefault()}
            >
                {children.map((page, index) => (
                    <div
                        key={page.key}
                        inert={index !== selectedIndex}
                        aria-hidden={index !== selectedIndex}
                        style={{
                            ...pageStyle,
                            translate: `${(index - (dragPosition ?? selectedIndex)) * 100}%`,
                            transition: dragPosition === null ? 'translate 200ms ease-out' : 'none',
                        }}
                    >
                        <View style={StyleSheet.absoluteFill}>{page}</View>
                    </div>
                ))}
            </div>
        </View>
    );
}

const pageStyle: CSSProperties = { position: 'absolute', inset: 0 };
const viewportStyle: CSSProperties = { ...pageStyle, overflow: 'clip', touchAction: 'pan-y', userSelect: 'none' };
