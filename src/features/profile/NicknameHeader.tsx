import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/atoms/Avatar';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { MIN_TOUCH_SIZE, radii, spacing, textStyles } from '../../theme';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useUser } from '../session/userQueries';
import { NicknameSheet } from './NicknameSheet';

const AVATAR_SIZE = 84;

export function NicknameHeader() {
    const { t } = useTranslation();
    const query = useUser();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (!query.data) {
        return <QueryFallback query={query} skeleton={<NicknameSkeleton />} />;
    }
    const { nickname } = query.data;
    return (
        <View style={styles.header}>
            <Avatar name={nickname} size={AVATAR_SIZE} />
            <Text variant='title' align='center' style={styles.nickname}>
                {nickname}
            </Text>
            <Button
                variant='ghost'
                size='small'
                icon={Pencil}
                label={t('profile.nickname.change')}
                onPress={() => setIsSheetVisible(true)}
            />
            <NicknameSheet nickname={nickname} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
        </View>
    );
}

function NicknameSkeleton() {
    return (
        <View style={[styles.header, styles.skeleton]}>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />
            <Skeleton width={140} height={textStyles.title.lineHeight} style={styles.nickname} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'center' },
    nickname: { maxWidth: '100%', marginTop: spacing.md },
    skeleton: { paddingBottom: MIN_TOUCH_SIZE },
});
