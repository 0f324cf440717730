import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';

import { Button, type ButtonProps } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { useSaveToPhone } from './useSaveToPhone';

export interface SaveToPhoneButtonProps extends Pick<ButtonProps, 'size'> {
    /** A local file. */
    uri: string;
}

export function SaveToPhoneButton({ uri, size }: SaveToPhoneButtonProps) {
    const { t } = useTranslation();
    const { savePhoto, isSaving, isSaved, feedback } = useSaveToPhone(uri);

    return (
        <>
            <Button
                variant='secondary'
                size={size}
                icon={isSaved ? Check : Download}
                label={t(isSaved ? 'uploads.saved' : 'uploads.saveToPhone')}
                loading={isSaving}
                disabled={isSaved}
                onPress={savePhoto}
            />
            {feedback}
        </>
    );
}
