import { getErrorMessage } from '../../api/errorMessage';
import { Avatar } from '../../components/atoms/Avatar';
import { Button } from '../../components/molecules/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useUnblockMember, type Block } from './moderationQueries';

export interface HiddenMemberRowProps {
    block: Block;
}

export function HiddenMemberRow({ block }: HiddenMemberRowProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const name = block.displayName;
    const unblock = useUnblockMember(block);

    function unhideMember() {
        unblock.mutate(undefined, {
            onSuccess: () => showToast(t('moderation.hiddenMembers.done', { name })),
            onError: (error) => showToast(getErrorMessage(error, t), 'error'),
        });
    }

    return (
        <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={block.eventName}
            trailing={
                <Button
                    variant='secondary'
                    size='small'
                    label={t('moderation.hiddenMembers.undo')}
                    accessibilityLabel={t('moderation.hiddenMembers.undoLabel', { name })}
                    loading={unblock.isPending}
                    onPress={unhideMember}
                />
            }
        />
    );
}
