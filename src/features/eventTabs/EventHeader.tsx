import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { IconButton } from '../../components/molecules/IconButton';
import { MenuSheet, type MenuItem } from '../../components/molecules/MenuSheet';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { getDaysUntilPurge, getEventStatus } from '../events/eventStatus';

export interface EventHeaderProps {
    event: Event;
}

export function EventHeader({ event }: EventHeaderProps) {
    const { t, formatRange } = useTranslation();
    const navigation = useAppNavigation();
    const [isMenuVisible, setIsMenuVisible] = useState(false);
    const params = { eventId: event.id };

    const menuItems: MenuItem[] = [
        { icon: QrCode, title: t('event.invite'), onSelect: () => navigation.navigate('ShareEvent', params) },
        { icon: Download, title: t('event.downloadAll'), onSelect: () => navigation.navigate('DownloadAll', params) },
    ];
    if (event.role === 'host') {
        menuItems.push({
            icon: Settings,
            title: t('event.settings'),
            onSelect: () => navigation.navigate('EventSettings', params),
        });
    }
    const description = [
        formatRange(event.startsAt, event.endsAt),
        `${t('event.hostedBy', { name: event.hostName })} · ${t('common.guestCount', { count: event.memberCount })}`,
    ].join('\n');

    return (
        <>
            <ScreenHeader
                title={event.name}
                subtitle={<EventStatusText event={event} />}
                trailing={<IconButton icon={Ellipsis} label={t('event.menu')} onPress={() => setIsMenuVisible(true)} />}
            />
            <MenuSheet
                visible={isMenuVisible}
                title={event.name}
                description={description}
                items={menuItems}
                onClose={() => setIsMenuVisible(false)}
            />
        </>
    );
}

function EventStatusText({ event }: EventHeaderProps) {
    const { t, formatPreciseTimeRemaining } = useTranslation();

    return useClockValue((now) => {
        switch (getEventStatus(event, now)) {
            case 'upcoming':
                return t('event.startsIn', { duration: formatPreciseTimeRemaining(Date.parse(event.startsAt) - now) });
            case 'live':
                return t('event.endsIn', { duration: formatPreciseTimeRemaining(Date.parse(event.endsAt) - now) });
            default:
                return t('event.ended', { count: getDaysUntilPurge(event, now) });
        }
    });
}
