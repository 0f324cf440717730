import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import { IconTile } from '../../components/atoms/IconTile';
import { SectionLabel } from '../../components/atoms/SectionLabel';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { Notice } from '../../components/molecules/Notice';
import { TextField } from '../../components/molecules/TextField';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { splitDuration } from '../../utils/duration';
import { MAX_EVENT_NAME_LENGTH, validateEventName, validateEventWindow, type EventDetails } from './eventDetails';
import { StartPresets } from './StartPresets';
import { includesClockChange, moveTimeWindow, type TimeWindow } from './timeWindow';
import { TimeWindowFields } from './TimeWindowFields';

export interface EventDetailsFormProps {
    details: EventDetails;
    /** A missing name is an error only once the user has tried to go on. */
    hasSubmitted: boolean;
    nameInputRef?: Ref<TextInput>;
    onChange(changes: Partial<EventDetails>): void;
}

export function EventDetailsForm({ details, hasSubmitted, nameInputRef, onChange }: EventDetailsFormProps) {
    const { t } = useTranslation();
    const { name, window } = details;
    const nameError = validateEventName(name);
    const windowError = useClockValue((now) => validateEventWindow(window, now));
    const showsNameError = nameError !== null && (hasSubmitted || nameError !== 'nameMissing');

    function changeBoundary(boundary: keyof TimeWindow, instant: number) {
        onChange({ window: boundary === 'start' ? moveTimeWindow(window, instant) : { ...window, end: instant } });
    }

    return (
        <View style={styles.form}>
            <TextField
                ref={nameInputRef}
                label={t('create.details.nameLabel')}
                placeholder={t('create.details.namePlaceholder')}
                hint={t('create.details.nameHint')}
                errorMessage={
                    showsNameError ? t(`create.details.errors.${nameError}`, { max: MAX_EVENT_NAME_LENGTH }) : undefined
                }
                value={name}
                returnKeyType='done'
                onChangeText={(text) => onChange({ name: text })}
            />
            <View style={styles.times}>
                <SectionLabel>{t('create.details.when')}</SectionLabel>
                <StartPresets selectedStart={window.start} onSelect={(start) => changeBoundary('start', start)} />
                <TimeWindowFields
                    window={window}
                    labels={{ start: t('create.details.starts'), end: t('create.details.ends') }}
                    errorMessage={windowError ? t(`create.details.errors.${windowError}`) : undefined}
                    onChange={changeBoundary}
                />
            </View>
            {windowError === null && <ScheduleSummary window={window} />}
        </View>
    );
}

function ScheduleSummary({ window }: { window: TimeWindow }) {
    const { t } = useTranslation();
    const { days, hours, minutes } = splitDuration(window.end - window.start);
    const durationParts = [
        days > 0 && t('time.days', { count: days }),
        hours > 0 && t('time.hours', { hours }),
        minutes > 0 && t('time.minutes', { minutes }),
    ];

    return (
        <View style={styles.times}>
            <Card style={styles.summary}>
                <IconTile icon={Trophy} color={colors.gold} size={44} />
                <View style={styles.summaryTexts}>
                    <Text variant='rowTitle'>
                        {t('create.details.duration', { duration: durationParts.filter(Boolean).join(' ') })}
                    </Text>
                    <Text variant='caption' color={colors.secondaryText}>
                        {t('create.details.schedule')}
                    </Text>
                </View>
            </Card>
            {includesClockChange(window) && <Notice icon={CalendarClock} message={t('create.details.clockChange')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: spacing.xl, paddingTop: spacing.md },
    times: { gap: spacing.sm + 2 },
    summary: { flexDirection: 'row', gap: spacing.md },
    summaryTexts: { flex: 1, gap: 2 },
});
