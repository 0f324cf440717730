import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PagerHandle {
    setPage(index: number): void;
}

export interface PagerProps {
    ref?: Ref<PagerHandle>;
    initialPage: number;
    scrollEnabled?: boolean;
    /** Called after a swipe and after `setPage`. */
    onPageSelected(index: number): void;
    /** `position` is the fractional page index. */
    onPageScroll?(position: number): void;
    style?: StyleProp<ViewStyle>;
    /** One keyed element per page. Only the selected page is exposed to screen readers. */
    children: ReactElement[];
}

/** Mounted while a field is being edited: an inline wheel on iOS, a date dialog and then a time dialog on Android. */
export interface DateTimePickerProps {
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    locale: string;
    accessibilityLabel: string;
    onChange(value: Date): void;
    /** Called when the system's dialogs have closed. An inline picker never calls it. */
    onDismiss(): void;
}

export interface CameraHandle {
    /** Resolves to the URI of the captured file. */
    takePicture(): Promise<string>;
}

export interface CameraViewProps {
    ref?: Ref<CameraHandle>;
    facing?: 'back' | 'front';
    flash?: 'off' | 'auto' | 'on';
    onReady?(): void;
    /** Called when the camera cannot start. */
    onError?(): void;
    /** Enables scanning. Fires repeatedly while a QR code is in view. */
    onQrCodeScanned?(text: string): void;
    style?: StyleProp<ViewStyle>;
}
