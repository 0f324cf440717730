import { useState } from 'react';

import { useApi } from '../../api/ApiContext';
import type { Event } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { formatNamePart } from '../photos/photoFileName';
import type { PhotoSelection } from './photoSelection';
import { useCancellation } from './useCancellation';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Downloads an event's ZIP with the member's token and passes the file, never a link, to the share sheet. */
export function useArchiveDownload(event: Event) {
    const api = useApi();
    const { apiBaseUrl, photoFiles, sharing } = useServices();
    const { createSignal, cancelOperation } = useCancellation();
    const [status, setStatus] = useState<'idle' | 'downloading' | 'failed'>('idle');
    const [megabyteCount, setMegabyteCount] = useState(0);

    async function startDownload(selection: PhotoSelection) {
        const signal = createSignal();
        setMegabyteCount(0);
        setStatus('downloading');
        try {
            const uri = await photoFiles.downloadFile({
                url: `${apiBaseUrl}/events/${event.id}/archive?selection=${selection}`,
                fileName: `${formatNamePart(`Knipsfest ${event.name}`)}.zip`,
                headers: api.authorizationHeaders,
                signal,
                onProgress: (byteCount) => setMegabyteCount(Math.floor(byteCount / BYTES_PER_MEGABYTE)),
            });
            setStatus('idle');
            await sharing.shareFile(uri, 'application/zip');
        } catch {
            setStatus(signal.aborted ? 'idle' : 'failed');
        }
    }

    return { status, megabyteCount, startDownload, cancelDownload: cancelOperation };
}
