import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/atoms/Avatar';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useUser } from '../session/userQueries';
import { NicknameSheet } from './NicknameSheet';

export function NicknameCard() {
    const { t } = useTranslation();
    const query = useUser();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (!query.data) {
        return <QueryFallback query={query} skeleton={<Skeleton height={98} borderRadius={radii.lg} />} />;
    }
    const { nickname } = query.data;
    return (
        <Card style={styles.card}>
            <Avatar name={nickname} size={64} />
            <View style={styles.texts}>
                <Text variant='heading'>{nickname}</Text>
                <Text variant='caption' color={colors.secondaryText}>
                    {t('profile.nickname.caption')}
                </Text>
            </View>
            <IconButton
                variant='tinted'
                icon={Pencil}
                iconSize={18}
                color={colors.secondary}
                label={t('profile.nickname.change')}
                onPress={() => setIsSheetVisible(true)}
            />
            <NicknameSheet nickname={nickname} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
