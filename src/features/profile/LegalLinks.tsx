import Building2 from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListRow } from '../../components/molecules/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useOpenLegalPage } from '../legal/useOpenLegalPage';

const LINKS = [
    { page: 'terms', icon: FileText },
    { page: 'privacy', icon: ShieldCheck },
    { page: 'imprint', icon: Building2 },
] as const;

export function LegalLinks() {
    const { t } = useTranslation();
    const openLegalPage = useOpenLegalPage();

    return LINKS.map(({ page, icon }) => (
        <ListRow key={page} icon={icon} title={t(`session.legalPages.${page}`)} onPress={() => openLegalPage(page)} />
    ));
}
