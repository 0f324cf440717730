import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/types';
import type { PagerHandle } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';
import { getPageWindow } from './pageWindow';

export interface PhotoPagerProps {
    photos: Photo[];
    /** The index of an element of `photos`. */
    selectedIndex: number;
    scrollEnabled: boolean;
    onSelect(index: number): void;
    renderPage(photo: Photo, isSelected: boolean): ReactNode;
}

/** Pages through any number of photos, and mounts only the selected one and its two neighbours. */
export function PhotoPager({ photos, selectedIndex, scrollEnabled, onSelect, renderPage }: PhotoPagerProps) {
    const photoIds = useMemo(() => photos.map(({ id }) => id), [photos]);
    const [previousWindow, setPreviousWindow] = useState(() => getPageWindow(photoIds, selectedIndex));
    const pageWindow = getPageWindow(photoIds, selectedIndex, previousWindow);
    if (pageWindow !== previousWindow) {
        setPreviousWindow(pageWindow);
    }
    const selectedSlot = pageWindow.findIndex((id) => id === photoIds[selectedIndex]);

    function selectSlot(slot: number) {
        const index = photoIds.findIndex((id) => id === pageWindow[slot]);
        if (index !== -1) {
            onSelect(index);
        }
    }

    function renderSlot(slot: number): ReactNode {
        const offset = slot - selectedSlot;
        const photo = photos[selectedIndex + offset];
        return photo && Math.abs(offset) <= 1 && renderPage(photo, offset === 0);
    }

    return (
        <ControlledPager
            key={pageWindow.join()}
            page={selectedSlot}
            scrollEnabled={scrollEnabled}
            onSelect={selectSlot}
        >
            {pageWindow.map((id, slot) => (
                <View key={id} collapsable={false} style={styles.fill}>
                    {renderSlot(slot)}
                </View>
            ))}
        </ControlledPager>
    );
}

interface ControlledPagerProps {
    page: number;
    scrollEnabled: boolean;
    /** Called for a swipe, and not for a change of `page`. */
    onSelect(page: number): void;
    children: ReactElement[];
}

function ControlledPager({ page, scrollEnabled, onSelect, children }: ControlledPagerProps) {
    const { Pager } = useServices();
    const [initialPage] = useState(page);
    const pager = useRef<PagerHandle>(null);
    const displayedPage = useRef(page);

    useEffect(() => {
        if (displayedPage.current !== page) {
            displayedPage.current = page;
            pager.current?.setPage(page);
        }
    }, [page]);

    function handlePageSelected(selectedPage: number) {
        if (displayedPage.current !== selectedPage) {
            displayedPage.current = selectedPage;
            onSelect(selectedPage);
        }
    }

    return (
        <Pager
            ref={pager}
            initialPage={initialPage}
            scrollEnabled={scrollEnabled}
            onPageSelected={handlePageSelected}
            style={styles.fill}
        >
            {children}
        </Pager>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
