import Trash2 from 'lucide-react-native/icons/trash-2';

import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';

export interface DiscardUploadButtonProps {
    /** Asks for the confirmation. */
    onPress(): void;
}

export function DiscardUploadButton({ onPress }: DiscardUploadButtonProps) {
    const { t } = useTranslation();

    return (
        <IconButton
            icon={Trash2}
            iconSize={19}
            color={colors.secondaryText}
            label={t('uploads.discard')}
            onPress={onPress}
        />
    );
}
