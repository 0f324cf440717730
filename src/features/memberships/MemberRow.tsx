import UserMinus from 'lucide-react-native/icons/user-minus';

import { Avatar } from '../../components/atoms/Avatar';
import { Chip } from '../../components/atoms/Chip';
import { IconButton } from '../../components/molecules/IconButton';
import { ListRow } from '../../components/molecules/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';
import type { Membership } from './membershipQueries';

export interface MemberRowProps {
    member: Membership;
    onRemove(member: Membership): void;
}

export function MemberRow({ member, onRemove }: MemberRowProps) {
    const { t } = useTranslation();
    const name = member.displayName;

    return (
        <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t('common.photoCount', { count: member.photoCount })}
            trailing={
                member.role === 'host' ? (
                    <Chip label={t('common.host')} color={colors.violet} />
                ) : (
                    <IconButton
                        icon={UserMinus}
                        color={colors.secondaryText}
                        label={t('settings.removeGuest.action', { name })}
                        onPress={() => onRemove(member)}
                    />
                )
            }
        />
    );
}
