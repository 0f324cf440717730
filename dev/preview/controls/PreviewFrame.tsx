import { useRef, useState } from 'react';

import { resolveApiBaseUrl } from '../apiBaseUrl';
import { DeviceControls } from './DeviceControls';
import { FRAME_STYLES } from './frameStyles';
import { ServerControls } from './ServerControls';
import { SystemActionList } from './SystemActionList';

function getAppUrl(): string {
    const url = new URL(location.href);
    url.searchParams.set('controls', '0');
    return url.href;
}

/** The app in a phone-sized frame, with the development controls beside it or, in a narrow window, below it. */
export function PreviewFrame() {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [apiBaseUrl] = useState(resolveApiBaseUrl);
    const [launchCount, setLaunchCount] = useState(0);

    function restartApp(): void {
        setLaunchCount((count) => count + 1);
    }

    return (
        <div className='preview'>
            <style>{FRAME_STYLES}</style>
            <iframe key={launchCount} ref={frameRef} title='Knipsfest' src={getAppUrl()} />
            <details open={window.innerWidth > 760}>
                <summary>Development controls</summary>
                <ServerControls apiBaseUrl={apiBaseUrl} onRestart={restartApp} />
                <DeviceControls
                    key={launchCount}
                    getDevice={() => frameRef.current?.contentWindow?.previewDevice}
                    onRestart={restartApp}
                />
                <SystemActionList key={`actions-${launchCount}`} />
            </details>
        </div>
    );
}
