import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '../../src/services/ports';
import { Emitter } from '../Emitter';

export class FakeCamera {
    /** When false, the view reports an error instead of becoming ready. */
    isAvailable = true;
    readonly capturedUris: string[] = [];
    readonly scannedTexts = new Emitter<string>();

    /** Reports `text` once to every mounted view that is scanning. */
    scanQrCode(text: string): void {
        this.scannedTexts.emit(text);
    }

    async takePicture(): Promise<string> {
        const uri = `file:///cache/capture-${this.capturedUris.length + 1}.jpg`;
        this.capturedUris.push(uri);
        return uri;
    }
}

export function createFakeCameraView(camera: FakeCamera): ComponentType<CameraViewProps> {
    return function FakeCameraView({ ref, facing = 'back', flash = 'off', style, ...callbacks }: CameraViewProps) {
        const reportStart = useEffectEvent(() => (camera.isAvailable ? callbacks.onReady?.() : callbacks.onError?.()));
        const reportScan = useEffectEvent((text: string) => callbacks.onQrCodeScanned?.(text));

        useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture() }), []);
        useEffect(() => {
            reportStart();
            return camera.scannedTexts.subscribe((text) => reportScan(text));
        }, []);

        return <View testID='camera' aria-valuetext={`${facing} camera, flash ${flash}`} style={style} />;
    };
}
