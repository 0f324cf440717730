import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { SectionLabel } from '../../components/atoms/SectionLabel';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { useSheetItem } from '../../utils/useSheetItem';
import { MemberRow } from './MemberRow';
import { MemberRowsSkeleton } from './MemberRowsSkeleton';
import { useFirstMemberships, type Membership } from './membershipQueries';
import { RemoveGuestSheet } from './RemoveGuestSheet';

const PREVIEW_ROW_COUNT = 3;

export interface GuestPreviewProps {
    event: Event;
}

/** The first guests, and the way to all of them. When they cannot be loaded, the full list explains why. */
export function GuestPreview({ event }: GuestPreviewProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { data: members, isLoading } = useFirstMemberships(event.id, PREVIEW_ROW_COUNT);
    const removal = useSheetItem<Membership>();

    return (
        <View>
            <SectionLabel style={styles.label}>{t('settings.guests.title', { count: event.memberCount })}</SectionLabel>
            {isLoading && <MemberRowsSkeleton rowCount={Math.min(event.memberCount, PREVIEW_ROW_COUNT)} />}
            {members?.map((member) => (
                <MemberRow key={member.id} member={member} onRemove={removal.open} />
            ))}
            {event.memberCount === 1 ? (
                <View style={styles.invitation}>
                    <Notice
                        icon={UserPlus}
                        title={t('settings.guests.aloneTitle')}
                        message={t('settings.guests.aloneDescription')}
                        onPress={() => navigation.navigate('ShareEvent', { eventId: event.id })}
                    />
                </View>
            ) : (
                <ListRow
                    icon={Users}
                    title={t('settings.guests.showAll')}
                    onPress={() => navigation.navigate('GuestList', { eventId: event.id })}
                />
            )}
            {removal.item && (
                <RemoveGuestSheet
                    key={removal.key}
                    eventId={event.id}
                    guest={removal.item}
                    visible={removal.visible}
                    onClose={removal.close}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    label: { marginTop: spacing.md, marginBottom: spacing.xs },
    invitation: { marginTop: spacing.md },
});
