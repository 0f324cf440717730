import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { StateMessage } from './StateMessage';

export interface UnexpectedErrorProps {
    onRetry(): void;
}

export function UnexpectedError({ onRetry }: UnexpectedErrorProps) {
    const { t } = useTranslation();

    return (
        <Screen>
            <ScreenBody hasFooter>
                <StateMessage
                    icon={TriangleAlert}
                    color={colors.warning}
                    title={t('common.unexpectedErrorTitle')}
                    description={t('common.unexpectedErrorDescription')}
                />
            </ScreenBody>
            <ScreenFooter>
                <Button label={t('common.retry')} onPress={onRetry} />
            </ScreenFooter>
        </Screen>
    );
}
