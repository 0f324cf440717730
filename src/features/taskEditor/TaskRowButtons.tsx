import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';

export interface TaskRowButtonsProps {
    title: string;
    onEdit(): void;
    onDelete(): void;
}

export function TaskRowButtons({ title, onEdit, onDelete }: TaskRowButtonsProps) {
    const { t } = useTranslation();
    const appearance = { color: colors.secondaryText, iconSize: 19 };

    return (
        <>
            <IconButton {...appearance} icon={Pencil} label={t('create.tasks.edit', { title })} onPress={onEdit} />
            <IconButton {...appearance} icon={Trash2} label={t('create.tasks.delete', { title })} onPress={onDelete} />
        </>
    );
}
