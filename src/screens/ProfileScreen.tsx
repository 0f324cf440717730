import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ListRow } from '../components/molecules/ListRow';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { NotificationSettingRow } from '../features/notifications/NotificationSettingRow';
import { DeleteDataSheet } from '../features/profile/DeleteDataSheet';
import { LanguagePicker } from '../features/profile/LanguagePicker';
import { LegalLinks } from '../features/profile/LegalLinks';
import { NicknameHeader } from '../features/profile/NicknameHeader';
import { ProfileEventList } from '../features/profile/ProfileEventList';
import { ProfileSection } from '../features/profile/ProfileSection';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function ProfileScreen({ navigation }: RouteProps<'Profile'>) {
    const { t } = useTranslation();
    const [isDeleteVisible, setIsDeleteVisible] = useState(false);

    return (
        <Screen>
            <ScreenHeader title={t('profile.title')} />
            <ScreenBody>
                <NicknameHeader />
                <ProfileSection title={t('profile.language')}>
                    <LanguagePicker />
                </ProfileSection>
                <ProfileSection title={t('profile.eventsSection')}>
                    <ProfileEventList />
                </ProfileSection>
                <ProfileSection title={t('profile.preferencesSection')}>
                    <NotificationSettingRow />
                    <ListRow
                        icon={EyeOff}
                        title={t('moderation.hiddenMembers.title')}
                        onPress={() => navigation.navigate('HiddenMembers')}
                    />
                </ProfileSection>
                <ProfileSection title={t('profile.legalSection')}>
                    <LegalLinks />
                </ProfileSection>
                <ListRow
                    destructive
                    icon={Trash2}
                    title={t('profile.deleteData.action')}
                    hasDivider={false}
                    onPress={() => setIsDeleteVisible(true)}
                />
            </ScreenBody>
            <DeleteDataSheet visible={isDeleteVisible} onClose={() => setIsDeleteVisible(false)} />
        </Screen>
    );
}
