import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { Button } from '../../components/molecules/Button';
import { Sheet, type SheetProps } from '../../components/molecules/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';

export interface PermissionSheetProps extends Pick<SheetProps, 'onClosed'> {
    visible: boolean;
    title: string;
    /** Says why the permission is needed. */
    description: string;
    /** A button that reaches the same goal without the permission. */
    alternative?: ReactNode;
    onClose(): void;
}

/** Explains a denied permission and leads to the system settings. */
export function PermissionSheet({ alternative, ...props }: PermissionSheetProps) {
    const { t } = useTranslation();
    const { systemSettings } = useServices();

    function openSettings() {
        props.onClose();
        void systemSettings.openSettings();
    }

    return (
        <Sheet {...props}>
            <Button icon={Settings} label={t('common.openSettings')} onPress={openSettings} />
            {alternative}
            <Button variant='ghost' label={t('common.cancel')} onPress={props.onClose} />
        </Sheet>
    );
}
