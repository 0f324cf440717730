import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { ActivityIndicator } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';

export interface ArchiveProgressProps {
    megabyteCount: number;
    onCancel(): void;
}

export function ArchiveProgress({ megabyteCount, onCancel }: ArchiveProgressProps) {
    const { t } = useTranslation();

    return (
        <>
            <ScreenBody hasFooter>
                <StateMessage
                    icon={FolderArchive}
                    title={t('downloads.archiveTitle')}
                    description={t('downloads.archiveKeepOpen')}
                >
                    <ActivityIndicator aria-hidden color={colors.secondary} />
                    <Text variant='label' align='center'>
                        {t('downloads.archiveProgress', { megabytes: megabyteCount })}
                    </Text>
                </StateMessage>
            </ScreenBody>
            <ScreenFooter>
                <Button variant='secondary' label={t('common.cancel')} onPress={onCancel} />
            </ScreenFooter>
        </>
    );
}
