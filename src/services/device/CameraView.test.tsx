import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';

import { CameraView } from './CameraView';

function renderCamera(props = {}) {
    render(<CameraView {...props} />);
    return screen.UNSAFE_getByType(ExpoCameraView);
}

test('a landscape capture follows the phone although the app is locked to portrait', () => {
    expect(renderCamera().props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('takePicture resolves to the URI of the capture', async () => {
    const ref = createRef();
    const camera = renderCamera({ ref });
    jest.spyOn(camera.instance, 'takePictureAsync').mockResolvedValue({ uri: 'file:///capture.jpg' });

    await expect(ref.current.takePicture()).resolves.toBe('file:///capture.jpg');
});

test('reports the text of a scanned code', () => {
    const onQrCodeScanned = jest.fn();
    const camera = renderCamera({ onQrCodeScanned });

    fireEvent(camera, 'barcodeScanned', { type: 'qr', data: 'photochallenge://join/K7P2QX' });

    expect(onQrCodeScanned).toHaveBeenCalledWith('photochallenge://join/K7P2QX');
});

test('scans QR codes only', () => {
    expect(renderCamera({ onQrCodeScanned: jest.fn() }).props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

test('does not scan without a listener', () => {
    expect(renderCamera().props.onBarcodeScanned).toBeUndefined();
});

test('reports a camera that cannot start', () => {
    const onError = jest.fn();

    fireEvent(renderCamera({ onError }), 'mountError', { message: 'The camera is in use' });

    expect(onError).toHaveBeenCalled();
});
