import Crown from 'lucide-react-native/icons/crown';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/atoms/IconTile';
import { Button } from '../../components/molecules/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Sheet } from '../../components/molecules/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';

const RULES = [
    { name: 'average', icon: Crown, color: colors.gold },
    { name: 'singleRating', icon: Star, color: colors.warning },
    { name: 'tie', icon: Scale, color: colors.secondary },
    { name: 'secret', icon: EyeOff, color: colors.violet },
] as const;

export function WinnerRulesButton() {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);

    return (
        <>
            <Button variant='ghost' size='small' label={t('winners.rules.title')} onPress={() => setIsVisible(true)} />
            <Sheet visible={isVisible} title={t('winners.rules.title')} onClose={() => setIsVisible(false)}>
                <View>
                    {RULES.map(({ name, icon, color }) => (
                        <ListRow
                            key={name}
                            leading={<IconTile icon={icon} color={color} size={44} />}
                            title={t(`winners.rules.${name}Title`)}
                            subtitle={t(`winners.rules.${name}`)}
                            hasDivider={false}
                        />
                    ))}
                </View>
                <Button label={t('winners.rules.confirm')} onPress={() => setIsVisible(false)} />
            </Sheet>
        </>
    );
}
