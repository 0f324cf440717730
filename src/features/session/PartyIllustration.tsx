import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../api/types';
import { IconTile } from '../../components/atoms/IconTile';
import { PrintFan } from '../../components/molecules/PrintFan';
import { colors, radii } from '../../theme';
import { getTaskAppearance } from '../tasks/taskAppearance';

export interface PartyIllustrationProps {
    pictureSize: number;
}

/** The picture size for which the confetti is dimensioned. */
const FULL_PICTURE_SIZE = 120;

const CONFETTI = [
    { left: '1%', top: '8%', width: 7, rotate: '0deg', color: colors.primary },
    { left: '25%', top: '4%', width: 7, rotate: '0deg', color: colors.gold },
    { left: '84%', top: '5%', width: 14, rotate: '-20deg', color: colors.secondary },
    { left: '0%', top: '80%', width: 14, rotate: '55deg', color: colors.violet },
    { left: '95%', top: '86%', width: 14, rotate: '100deg', color: colors.primary },
    { left: '62%', top: '95%', width: 7, rotate: '0deg', color: colors.warning },
] as const;

/** One print for each task category, with a crown on the middle one. */
export function PartyIllustration({ pictureSize }: PartyIllustrationProps) {
    const confettiScale = pictureSize / FULL_PICTURE_SIZE;

    function renderPicture(category: Task['category']) {
        return <IconTile {...getTaskAppearance(category)} size={pictureSize} borderRadius={0} />;
    }

    return (
        <View aria-hidden style={[styles.illustration, { paddingTop: pictureSize * 0.28, width: pictureSize * 2.75 }]}>
            {CONFETTI.map(({ rotate, color, ...frame }) => (
                <View
                    key={frame.left}
                    style={[
                        styles.confetti,
                        frame,
                        { backgroundColor: color, transform: [{ rotate }, { scale: confettiScale }] },
                    ]}
                />
            ))}
            <PrintFan
                pictureSize={pictureSize}
                left={renderPicture('creative')}
                center={renderPicture('funny')}
                right={renderPicture('romantic')}
            />
            <View style={[styles.crown, { left: pictureSize * 1.6 }]}>
                <Crown size={pictureSize * 0.44} color={colors.gold} fill={colors.gold} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    illustration: { alignSelf: 'center' },
    confetti: { position: 'absolute', height: 7, borderRadius: radii.pill },
    crown: { position: 'absolute', top: 0, transform: [{ rotate: '18deg' }] },
});
