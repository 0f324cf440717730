import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/atoms/Avatar';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { BrandName } from '../session/BrandName';
import { useUser } from '../session/userQueries';

export function HomeHeader() {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { data: user } = useUser();

    return (
        <View style={styles.header}>
            <BrandName fontSize={34} />
            <SpringPressable
                aria-label={t('home.profile')}
                onPress={() => navigation.navigate('Profile')}
                style={styles.profileButton}
            >
                {user ? (
                    <Avatar name={user.nickname} size={MIN_TOUCH_SIZE} />
                ) : (
                    <UserRound size={22} color={colors.secondaryText} />
                )}
            </SpringPressable>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.md - 2,
    },
    profileButton: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.selectedSurface,
    },
});
