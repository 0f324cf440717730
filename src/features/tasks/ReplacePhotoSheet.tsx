import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';

import type { Photo } from '../../api/types';
import { MenuSheet } from '../../components/molecules/MenuSheet';
import type { Translate } from '../../i18n/translate';
import { useTranslation } from '../../i18n/useTranslation';

export interface ReplacePhotoSheetProps {
    visible: boolean;
    ownPhoto: Photo | null;
    hasQueuedPhoto: boolean;
    onTakePhoto(): void;
    onChoosePhoto(): void;
    onClose(): void;
}

function getRatingsWarning({ ratingCount }: Photo, t: Translate): string {
    return ratingCount > 0 ? t('tasks.replaceRatedDescription', { count: ratingCount }) : t('tasks.replaceDescription');
}

/** Says what a replacement loses. Choosing a source confirms it. */
export function ReplacePhotoSheet({
    ownPhoto,
    hasQueuedPhoto,
    onTakePhoto,
    onChoosePhoto,
    ...sheetProps
}: ReplacePhotoSheetProps) {
    const { t } = useTranslation();
    const warnings = [
        ownPhoto && getRatingsWarning(ownPhoto, t),
        hasQueuedPhoto && t('tasks.replaceQueuedDescription'),
    ];

    return (
        <MenuSheet
            {...sheetProps}
            title={t('tasks.replaceTitle')}
            description={warnings.filter(Boolean).join(' ')}
            items={[
                { icon: Camera, title: t('tasks.takePhoto'), onSelect: onTakePhoto },
                { icon: ImageIcon, title: t('tasks.chooseFromLibrary'), onSelect: onChoosePhoto },
            ]}
        />
    );
}
