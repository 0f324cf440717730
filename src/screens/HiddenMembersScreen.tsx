import Eye from 'lucide-react-native/icons/eye';
import { View } from 'react-native';

import { Text } from '../components/atoms/Text';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { StateMessage } from '../components/molecules/StateMessage';
import { QueryFallback } from '../features/connectivity/QueryFallback';
import { MemberRowsSkeleton } from '../features/memberships/MemberRowsSkeleton';
import { HiddenMemberRow } from '../features/moderation/HiddenMemberRow';
import { useBlocks } from '../features/moderation/moderationQueries';
import { useTranslation } from '../i18n/useTranslation';
import { colors } from '../theme';

export function HiddenMembersScreen() {
    const { t } = useTranslation();
    const query = useBlocks();
    const blocks = query.data;

    return (
        <Screen>
            <ScreenHeader title={t('moderation.hiddenMembers.title')} />
            <ScreenBody>
                {!blocks && <QueryFallback query={query} skeleton={<MemberRowsSkeleton rowCount={3} />} />}
                {blocks?.length === 0 && (
                    <StateMessage
                        icon={Eye}
                        title={t('moderation.hiddenMembers.emptyTitle')}
                        description={t('moderation.hiddenMembers.emptyDescription')}
                    />
                )}
                {blocks && blocks.length > 0 && (
                    <>
                        <Text color={colors.secondaryText}>{t('moderation.hiddenMembers.description')}</Text>
                        <View>
                            {blocks.map((block) => (
                                <HiddenMemberRow key={block.membershipId} block={block} />
                            ))}
                        </View>
                    </>
                )}
            </ScreenBody>
        </Screen>
    );
}
