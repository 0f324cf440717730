import { useTranslation } from '../../i18n/useTranslation';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'children' | 'description'> {
    /** Says what will be lost. */
    description: string;
    confirmLabel: string;
    cancelLabel?: string;
    variant?: 'danger' | 'primary';
    loading?: boolean;
    errorMessage?: string;
    onConfirm(): void;
}

export function ConfirmSheet({
    confirmLabel,
    cancelLabel,
    variant = 'danger',
    loading,
    errorMessage,
    onConfirm,
    ...sheetProps
}: ConfirmSheetProps) {
    const { t } = useTranslation();

    return (
        <Sheet {...sheetProps}>
            {errorMessage !== undefined && <Notice tone='error' message={errorMessage} />}
            <Button variant={variant} label={confirmLabel} loading={loading} onPress={onConfirm} />
            <Button variant='ghost' label={cancelLabel ?? t('common.cancel')} onPress={sheetProps.onClose} />
        </Sheet>
    );
}
