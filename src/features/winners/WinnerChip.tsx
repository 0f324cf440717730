import Crown from 'lucide-react-native/icons/crown';

import { Chip } from '../../components/atoms/Chip';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';

export interface WinnerChipProps {
    isOwn: boolean;
}

export function WinnerChip({ isOwn }: WinnerChipProps) {
    const { t } = useTranslation();

    return (
        <Chip variant='solid' icon={Crown} color={colors.gold} label={t(isOwn ? 'winners.youWon' : 'winners.winner')} />
    );
}
