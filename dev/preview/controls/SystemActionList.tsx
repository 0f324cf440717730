import { useEffect, useState } from 'react';

import type { SystemAction } from '../previewDevice';

const MAX_ACTION_COUNT = 5;

const ACTION_LABELS: Record<SystemAction['type'], string> = {
    shareFile: 'Shared',
    shareText: 'Shared',
    copyText: 'Copied',
    savePhoto: 'Saved',
    print: 'Printed',
    openSettings: 'Opened the system settings',
    openWebPage: 'Opened',
};

/** Lists what a phone would have shown in a system sheet, newest first. */
export function SystemActionList() {
    const [actions, setActions] = useState<SystemAction[]>([]);

    useEffect(() => {
        function handleMessage({ origin, data }: MessageEvent<{ systemActions?: SystemAction[] }>): void {
            if (origin === location.origin && data.systemActions) {
                setActions(data.systemActions.slice(-MAX_ACTION_COUNT).reverse());
            }
        }

        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, []);

    return (
        <section>
            <h2>Sent to the system</h2>
            {actions.length === 0 && <p>Shared, saved and printed items appear here.</p>}
            {actions.map(({ type, detail, url }, index) => (
                <p key={index}>
                    {ACTION_LABELS[type]}{' '}
                    <a href={url} target='_blank' rel='noreferrer'>
                        {type === 'print' ? 'a document' : detail}
                    </a>
                </p>
            ))}
        </section>
    );
}
