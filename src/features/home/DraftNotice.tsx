import Pencil from 'lucide-react-native/icons/pencil';

import { Notice } from '../../components/molecules/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useEventDraft } from '../eventForm/EventDraftProvider';

/** Leads back to an event whose creation was interrupted by a restart or an invitation link. */
export function DraftNotice() {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { draft } = useEventDraft();

    if (!draft.hasChanges) {
        return null;
    }
    return (
        <Notice
            icon={Pencil}
            title={t('home.draftTitle')}
            message={draft.name.trim() || t('home.draftWithoutName')}
            onPress={() => navigation.navigate('CreateEvent')}
        />
    );
}
