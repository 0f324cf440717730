import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { plainRenderer, QrCodeSvg } from 'react-native-qr-svg';
import Svg, { Line } from 'react-native-svg';

import type { Event } from '../../api/types';
import { SectionLabel } from '../../components/atoms/SectionLabel';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, fontFamilies, radii, spacing } from '../../theme';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import { getAppLink, QUIET_ZONE_MODULE_COUNT } from './joinCode';

export interface InvitationTicketProps {
    event: Event;
    onCopyCode(): void;
}

/** An app link always has this many modules per side at the default error correction level. */
const QR_MODULE_COUNT = 29;

export function InvitationTicket({ event, onCopyCode }: InvitationTicketProps) {
    const { t, formatRange } = useTranslation();
    const { width, height } = useWindowDimensions();
    const isShortScreen = useIsShortScreen();
    // A whole number of points keeps the modules' edges sharp.
    const moduleSize = Math.round(
        Math.min(width * 0.6, height * 0.27) / (QR_MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT),
    );

    return (
        <Card accent={colors.primary} style={styles.ticket}>
            <View style={styles.titles}>
                <Text role='heading' variant={isShortScreen ? 'heading' : 'title'} align='center' numberOfLines={3}>
                    {event.name}
                </Text>
                <Text variant='caption' color={colors.secondaryText} align='center'>
                    {formatRange(event.startsAt, event.endsAt)} · {t('common.taskCount', { count: event.tasks.length })}
                </Text>
            </View>
            <View
                accessible
                role='img'
                aria-label={t('invitations.qrCode')}
                style={[styles.quietZone, { padding: moduleSize * QUIET_ZONE_MODULE_COUNT }]}
            >
                <QrCodeSvg
                    value={getAppLink(event.joinCode)}
                    frameSize={moduleSize * QR_MODULE_COUNT}
                    dotColor={colors.background}
                    renderer={plainRenderer}
                />
            </View>
            <Svg aria-hidden width='100%' height={2}>
                <Line x2='100%' y1={1} y2={1} stroke={colors.strongBorder} strokeWidth={2} strokeDasharray='6 5' />
            </Svg>
            <View>
                <SectionLabel align='center'>{t('invitations.eventCode')}</SectionLabel>
                <View style={styles.codeRow}>
                    <Text allowFontScaling={false} style={[styles.code, { fontSize: Math.min(42, width * 0.105) }]}>
                        {event.joinCode}
                    </Text>
                    <IconButton
                        icon={Copy}
                        color={colors.secondaryText}
                        label={t('invitations.copyCode')}
                        onPress={onCopyCode}
                    />
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    ticket: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: 0, paddingTop: spacing.gutter },
    titles: { alignSelf: 'stretch', gap: 2, paddingHorizontal: spacing.lg },
    quietZone: { borderRadius: radii.lg, backgroundColor: colors.white },
    codeRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
    code: { fontFamily: fontFamilies.bold, lineHeight: 52, letterSpacing: 4 },
});
