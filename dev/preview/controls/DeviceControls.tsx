import { PERMISSION_NAMES, type PermissionName, type PreviewDevice } from '../previewDevice';
import { getPermissionStatus, setPermissionStatus } from '../services/storage';

const PERMISSION_LABELS: Record<PermissionName, string> = {
    camera: 'Deny the camera',
    photoPicker: 'Deny choosing a photo',
    photoLibrary: 'Deny saving a photo',
    notifications: 'Deny notifications',
};

export interface DeviceControlsProps {
    /** Returns undefined while the app is loading. */
    getDevice(): PreviewDevice | undefined;
    onRestart(): void;
}

export function DeviceControls({ getDevice, onRestart }: DeviceControlsProps) {
    function showFileToCamera(file: File | undefined): void {
        if (file) {
            getDevice()?.showToCamera(URL.createObjectURL(file));
        }
    }

    return (
        <section>
            <h2>Phone</h2>
            {PERMISSION_NAMES.map((name) => (
                <label key={name}>
                    <input
                        type='checkbox'
                        defaultChecked={getPermissionStatus(name) === 'denied'}
                        onChange={({ target }) => setPermissionStatus(name, target.checked ? 'denied' : 'undetermined')}
                    />{' '}
                    {PERMISSION_LABELS[name]}
                </label>
            ))}
            <label>
                <input type='checkbox' onChange={({ target }) => getDevice()?.setDiskFull(target.checked)} /> Disk full
            </label>
            <label>
                Picture or QR code in front of the camera
                <input type='file' accept='image/*' onChange={({ target }) => showFileToCamera(target.files?.[0])} />
            </label>
            <form action={(form) => getDevice()?.openLink(String(form.get('link')))}>
                <input name='link' aria-label='Link' placeholder='photochallenge://join/K7P2QX' required />
                <button>Open link</button>
            </form>
            <button onClick={onRestart}>Restart the app</button>
            <p>To go offline, use the Network panel of the browser’s developer tools.</p>
        </section>
    );
}
