import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';

import { ProgressTrack } from '../../components/atoms/ProgressTrack';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { StateMessage, type StateMessageProps } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';
import { useFailureMessage } from './useFailureMessage';
import type { LibrarySaveState } from './useLibrarySave';

export interface LibrarySaveStatusProps {
    state: LibrarySaveState;
    expectedCount: number;
    onCancel(): void;
    onResume(): void;
    onRepeat(): void;
    onDone(): void;
}

export function LibrarySaveStatus({
    state,
    expectedCount,
    onCancel,
    onResume,
    onRepeat,
    onDone,
}: LibrarySaveStatusProps) {
    const { t } = useTranslation();
    const getFailureMessage = useFailureMessage();
    const { status, savedCount, addedCount } = state;
    // Guests can add photos after `expectedCount` was read.
    const totalCount = Math.max(expectedCount, savedCount);
    const progressLabel = t('downloads.savedOfTotal', { savedCount, totalCount });
    const wasAlreadySaved = status === 'done' && addedCount === 0 && savedCount > 0;

    function getMessage(): StateMessageProps {
        switch (status) {
            case 'saving':
                return { icon: Download, title: t('downloads.savingTitle'), description: t('downloads.keepOpen') };
            case 'cancelled':
                return {
                    icon: CirclePause,
                    color: colors.warning,
                    title: t('downloads.cancelledTitle'),
                    description: t('downloads.cancelledDescription'),
                };
            case 'failed':
                return {
                    icon: CloudAlert,
                    color: colors.primary,
                    title: t('downloads.failedTitle'),
                    description: getFailureMessage('downloads.failedDescription'),
                };
            case 'done':
                return {
                    icon: CircleCheck,
                    color: colors.success,
                    title: t(wasAlreadySaved ? 'downloads.alreadySavedTitle' : 'downloads.doneTitle'),
                    description: t(
                        wasAlreadySaved ? 'downloads.alreadySavedDescription' : 'downloads.doneDescription',
                        { count: savedCount },
                    ),
                };
        }
    }

    return (
        <>
            <ScreenBody hasFooter>
                <StateMessage {...getMessage()}>
                    {status !== 'done' && (
                        <>
                            <ProgressTrack
                                color={colors.secondary}
                                fraction={savedCount / Math.max(1, totalCount)}
                                label={progressLabel}
                            />
                            <Text variant='label' align='center'>
                                {progressLabel}
                            </Text>
                        </>
                    )}
                </StateMessage>
            </ScreenBody>
            <ScreenFooter>
                {status === 'saving' && <Button variant='secondary' label={t('common.cancel')} onPress={onCancel} />}
                {status === 'cancelled' && <Button label={t('downloads.resume')} onPress={onResume} />}
                {status === 'failed' && <Button label={t('common.retry')} onPress={onResume} />}
                {wasAlreadySaved && <Button variant='secondary' label={t('downloads.saveAgain')} onPress={onRepeat} />}
                {status !== 'saving' && (
                    <Button
                        variant={status === 'done' ? 'primary' : 'secondary'}
                        label={t('common.done')}
                        onPress={onDone}
                    />
                )}
            </ScreenFooter>
        </>
    );
}
