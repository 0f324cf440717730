import Settings from 'lucide-react-native/icons/settings';

import { Button } from '../../components/molecules/Button';
import { Sheet } from '../../components/molecules/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';

export interface PermissionSheetProps {
    visible: boolean;
    title: string;
    /** Says why the permission is needed. */
    description: string;
    onClose(): void;
}

/** Explains a denied permission and leads to the system settings. */
export function PermissionSheet(props: PermissionSheetProps) {
    const { t } = useTranslation();
    const { systemSettings } = useServices();

    function openSettings() {
        props.onClose();
        void systemSettings.openSettings();
    }

    return (
        <Sheet {...props}>
            <Button icon={Settings} label={t('common.openSettings')} onPress={openSettings} />
            <Button variant='ghost' label={t('common.cancel')} onPress={props.onClose} />
        </Sheet>
    );
}
