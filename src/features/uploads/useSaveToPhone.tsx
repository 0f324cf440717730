import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Notice } from '../../components/molecules/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import { isDiskFull } from '../../services/isDiskFull';
import { useServices } from '../../services/ServicesContext';
import { PermissionSheet } from '../camera/PermissionSheet';

export interface SaveToPhone {
    savePhoto(): void;
    isSaving: boolean;
    isSaved: boolean;
    /** The error and the permission sheet. Inline, because an open sheet would cover a toast. */
    feedback: ReactElement;
}

/** Saves a local file to the photo library. */
export function useSaveToPhone(uri: string): SaveToPhone {
    const { t } = useTranslation();
    const { photoLibrary, photoFiles } = useServices();
    const [isDenied, setIsDenied] = useState(false);

    const mutation = useMutation({
        mutationFn: async () => {
            const isGranted = await photoLibrary.requestPermission();
            if (isGranted) {
                await photoLibrary.savePhoto(uri);
            }
            return isGranted;
        },
        onSuccess: (isGranted) => setIsDenied(!isGranted),
    });

    const feedback = (
        <>
            {mutation.isError && (
                <Notice
                    tone='error'
                    message={t(isDiskFull(photoFiles) ? 'uploads.reasons.disk_full' : 'uploads.saveError')}
                />
            )}
            <PermissionSheet
                visible={isDenied}
                title={t('uploads.saveDeniedTitle')}
                description={t('uploads.saveDeniedDescription')}
                onClose={() => setIsDenied(false)}
            />
        </>
    );

    return {
        savePhoto: () => mutation.mutate(),
        isSaving: mutation.isPending,
        isSaved: mutation.data === true,
        feedback,
    };
}
