import Bell from 'lucide-react-native/icons/bell';

import { ListRow } from '../../components/molecules/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { useNotificationPermission, useRequestNotificationPermission } from './permissionQueries';

/** Asks for the permission while the system still allows that, and otherwise opens the system settings. */
export function NotificationSettingRow() {
    const { t } = useTranslation();
    const { systemSettings } = useServices();
    const permission = useNotificationPermission();
    const permissionRequest = useRequestNotificationPermission();

    return (
        <ListRow
            icon={Bell}
            title={t('notifications.setting.title')}
            value={t(permission === 'granted' ? 'notifications.setting.on' : 'notifications.setting.off')}
            onPress={() => (permission === 'undetermined' ? permissionRequest.mutate() : systemSettings.openSettings())}
        />
    );
}
