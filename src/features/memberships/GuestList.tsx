import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody } from '../../components/molecules/ScreenBody';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { spacing } from '../../theme';
import { useSheetItem } from '../../utils/useSheetItem';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useRefreshControl } from '../connectivity/useRefreshControl';
import { filterMemberships } from './filterMemberships';
import { GuestSearchField } from './GuestSearchField';
import { MemberRow } from './MemberRow';
import { MemberRowsSkeleton } from './MemberRowsSkeleton';
import { useMemberships, type Membership } from './membershipQueries';
import { RemoveGuestSheet } from './RemoveGuestSheet';

export interface GuestListProps {
    eventId: string;
}

export function GuestList({ eventId }: GuestListProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const query = useMemberships(eventId);
    const refreshControl = useRefreshControl(query.refetch);
    const removal = useSheetItem<Membership>();
    const [searchText, setSearchText] = useState('');

    return (
        <>
            <GuestSearchField value={searchText} onChangeText={setSearchText} />
            {query.data ? (
                <FlashList
                    // A new search starts at its first match.
                    key={searchText}
                    data={filterMemberships(query.data, searchText)}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <MemberRow member={item} onRemove={removal.open} />}
                    ListEmptyComponent={
                        <StateMessage
                            icon={SearchX}
                            title={t('settings.guests.noMatchTitle')}
                            description={t('settings.guests.noMatchDescription')}
                        />
                    }
                    refreshControl={refreshControl}
                    keyboardDismissMode='on-drag'
                    keyboardShouldPersistTaps='handled'
                    contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
                />
            ) : (
                <ScreenBody>
                    <QueryFallback query={query} skeleton={<MemberRowsSkeleton rowCount={8} />} />
                </ScreenBody>
            )}
            {removal.item && (
                <RemoveGuestSheet
                    key={removal.key}
                    eventId={eventId}
                    guest={removal.item}
                    visible={removal.visible}
                    onClose={removal.close}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter },
});
