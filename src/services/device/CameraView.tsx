import { CameraView as ExpoCameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '../ports';

const QR_CODES_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export function CameraView({ ref, facing, flash, onReady, onError, onQrCodeScanned, style }: CameraViewProps) {
    const cameraRef = useRef<ExpoCameraView>(null);

    useImperativeHandle(ref, () => ({
        async takePicture() {
            const picture = await cameraRef.current?.takePictureAsync();
            if (!picture) {
                throw new Error('takePicture was called while the camera view was not mounted');
            }
            return picture.uri;
        },
    }));

    return (
        <ExpoCameraView
            ref={cameraRef}
            facing={facing}
            flash={flash}
            // The app is locked to portrait, and iOS would otherwise store a landscape capture on its side.
            responsiveOrientationWhenOrientationLocked
            barcodeScannerSettings={onQrCodeScanned && QR_CODES_ONLY}
            onBarcodeScanned={onQrCodeScanned && (({ data }) => onQrCodeScanned(data))}
            onCameraReady={onReady}
            onMountError={() => onError?.()}
            style={style}
        />
    );
}
