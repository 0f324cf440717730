import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Event } from '../../api/types';
import { Screen } from '../../components/molecules/Screen';
import type { EventTab } from '../../navigation/types';
import type { PagerHandle } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';
import { ExpiryNotice } from '../downloads/ExpiryNotice';
import { useEventStatus } from '../events/eventStatus';
import { GalleryTab } from '../photos/GalleryTab';
import { TasksTab } from '../tasks/TasksTab';
import { WinnersTab } from '../winners/WinnersTab';
import { EventHeader } from './EventHeader';
import { EVENT_TABS, EventTabBar } from './EventTabBar';

export interface EventTabsProps {
    event: Event;
    /** Defaults to Tasks, and to Winners after the end. */
    initialTab?: EventTab;
}

export function EventTabs({ event, initialTab }: EventTabsProps) {
    const { Pager } = useServices();
    const hasEnded = useEventStatus(event) === 'ended';
    const [initialIndex] = useState(EVENT_TABS.indexOf(initialTab ?? (hasEnded ? 'winners' : 'tasks')));
    const [selectedIndex, setSelectedIndex] = useState(initialIndex);
    // A page mounts when it first comes into view, so that an unopened gallery downloads nothing.
    const [mountedIndexes, setMountedIndexes] = useState([initialIndex]);
    const position = useSharedValue(initialIndex);
    const pager = useRef<PagerHandle>(null);

    function mountPage(index: number) {
        setMountedIndexes((indexes) => (indexes.includes(index) ? indexes : [...indexes, index]));
    }

    function handlePageScroll(nextPosition: number) {
        position.set(nextPosition);
        mountPage(Math.floor(nextPosition));
        mountPage(Math.ceil(nextPosition));
    }

    function handlePageSelected(index: number) {
        setSelectedIndex(index);
        mountPage(index);
    }

    const selectedTab = EVENT_TABS[selectedIndex];
    const pages = {
        tasks: <TasksTab event={event} />,
        gallery: <GalleryTab event={event} isActive={selectedTab === 'gallery'} />,
        winners: <WinnersTab event={event} isActive={selectedTab === 'winners'} />,
    };

    return (
        <Screen>
            <EventHeader event={event} />
            <EventTabBar
                selectedIndex={selectedIndex}
                position={position}
                onSelect={(index) => pager.current?.setPage(index)}
            />
            <ExpiryNotice event={event} />
            <Pager
                ref={pager}
                initialPage={initialIndex}
                onPageScroll={handlePageScroll}
                onPageSelected={handlePageSelected}
                style={styles.fill}
            >
                {EVENT_TABS.map((tab, index) => (
                    <View key={tab} style={styles.fill}>
                        {mountedIndexes.includes(index) && pages[tab]}
                    </View>
                ))}
            </Pager>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
