import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { colors, spacing, withOpacity } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { parseInvitationLink } from './joinCode';

export interface ScannerViewfinderProps {
    /** Called once, however often the camera reports the code. */
    onCodeScanned(code: string): void;
    onCameraError(): void;
    onEnterCode(): void;
}

const FOREIGN_CODE_MESSAGE_MS = 3_000;
const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];
const SCRIM_COLOR = withOpacity(colors.black, 0.7);

export function ScannerViewfinder({ onCodeScanned, onCameraError, onEnterCode }: ScannerViewfinderProps) {
    const { t } = useTranslation();
    const { CameraView, apiBaseUrl } = useServices();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const isFocused = useIsFocused();
    const hasScannedCode = useRef(false);
    const messageTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
    const [hasForeignCode, setHasForeignCode] = useState(false);
    const frameSize = Math.min(width * 0.7, height * 0.38);
    const borderColor = hasForeignCode ? colors.warning : colors.secondary;

    useAnnouncement(hasForeignCode ? t('join.scanner.foreignCode') : undefined);
    useEffect(() => () => clearTimeout(messageTimer.current), []);

    function handleScan(text: string) {
        const code = parseInvitationLink(text.trim(), apiBaseUrl);
        if (code === null) {
            setHasForeignCode(true);
            clearTimeout(messageTimer.current);
            messageTimer.current = setTimeout(() => setHasForeignCode(false), FOREIGN_CODE_MESSAGE_MS);
        } else if (!hasScannedCode.current) {
            hasScannedCode.current = true;
            onCodeScanned(code);
        }
    }

    return (
        <View style={styles.screen}>
            {isFocused && (
                <CameraView onQrCodeScanned={handleScan} onError={onCameraError} style={StyleSheet.absoluteFill} />
            )}
            <View style={[styles.scrim, { paddingTop: insets.top }]}>
                <ScreenHeader leading='close' title={t('join.scanQr')} />
            </View>
            <View style={styles.frameRow}>
                <View style={styles.scrim} />
                <View style={{ width: frameSize, height: frameSize, zIndex: 1 }}>
                    {CORNER_ROTATIONS.map((rotate) => (
                        <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
                            <View style={[styles.corner, { borderColor }]} />
                        </View>
                    ))}
                </View>
                <View style={styles.scrim} />
            </View>
            <View style={[styles.scrim, styles.bottom]}>
                <Text
                    variant={hasForeignCode ? 'rowTitle' : 'body'}
                    color={hasForeignCode ? colors.gold : colors.text}
                    align='center'
                    style={styles.message}
                >
                    {hasForeignCode ? t('join.scanner.foreignCode') : t('join.scanner.instruction')}
                </Text>
                <ScreenFooter>
                    <Button variant='secondary' label={t('join.scanner.enterCode')} onPress={onEnterCode} />
                </ScreenFooter>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.black },
    scrim: { flex: 2, backgroundColor: SCRIM_COLOR },
    frameRow: { flexDirection: 'row', zIndex: 1 },
    corner: {
        width: 48,
        height: 48,
        margin: -5,
        borderTopWidth: 6,
        borderLeftWidth: 6,
        borderTopLeftRadius: spacing.lg,
    },
    bottom: { flex: 2.8, justifyContent: 'space-between' },
    message: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
});
