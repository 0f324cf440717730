import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import type { CameraViewProps } from '../../../src/services/ports';
import { drawImage } from './images';
import { createFileUrl } from './objectUrls';
import { drawPartyScene } from './partyScene';

const SCAN_INTERVAL_MS = 400;
const SCAN_LONG_EDGE = 1200;
const CAPTURE_LONG_EDGE = 4032;

const useCameraScene = create(() => ({ imageUrl: drawPartyScene() }));

export function showToCamera(imageUrl: string): void {
    useCameraScene.setState({ imageUrl });
}

async function loadImage(url: string): Promise<HTMLImageElement> {
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    return image;
}

async function decodeQrCode(imageUrl: string): Promise<string | undefined> {
    const context = drawImage(await loadImage(imageUrl), SCAN_LONG_EDGE);
    const { data, width, height } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
    return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

async function captureImage(imageUrl: string): Promise<string> {
    const { canvas } = drawImage(await loadImage(imageUrl), CAPTURE_LONG_EDGE);
    return createFileUrl(await canvas.convertToBlob({ type: 'image/jpeg' }), 'capture.jpg');
}

/** Shows the picture passed to `showToCamera`, captures it, and decodes the QR code in it. */
export function PreviewCameraView({ ref, facing, onReady, onQrCodeScanned, style }: CameraViewProps) {
    const imageUrl = useCameraScene((scene) => scene.imageUrl);
    const isScanning = onQrCodeScanned !== undefined;
    const reportReady = useEffectEvent(() => onReady?.());
    const reportScan = useEffectEvent((text: string) => onQrCodeScanned?.(text));

    useImperativeHandle(ref, () => ({ takePicture: () => captureImage(imageUrl) }), [imageUrl]);

    useEffect(() => {
        reportReady();
    }, []);

    useEffect(() => {
        if (!isScanning) {
            return;
        }
        let text: string | undefined;
        void decodeQrCode(imageUrl).then((decodedText) => (text = decodedText));
        const timer = setInterval(() => text && reportScan(text), SCAN_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [imageUrl, isScanning]);

    return (
        <View style={style}>
            <img
                alt=''
                src={imageUrl}
                style={{
                    position: 'absolute',
                    width: '100%',
                    height: '100%',
                    objectFit: 'cover',
                    scale: facing === 'front' ? '-1 1' : undefined,
                }}
            />
        </View>
    );
}
