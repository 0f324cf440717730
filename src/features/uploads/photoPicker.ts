import type { AppServices, PickResult } from '../../services/ports';
import type { UploadTarget } from './uploadEntry';

const PICKER_TARGET_STORAGE_KEY = 'pickerTarget.v1';

type PickerServices = Pick<AppServices, 'imagePicker' | 'keyValueStorage'>;

/** Opens the picker. Android may destroy the app meanwhile, so the task is stored for `takeInterruptedPick`. */
export async function pickPhoto(
    { imagePicker, keyValueStorage }: PickerServices,
    target: UploadTarget,
): Promise<PickResult> {
    keyValueStorage.set(PICKER_TARGET_STORAGE_KEY, JSON.stringify(target));
    try {
        return await imagePicker.pickImage();
    } finally {
        keyValueStorage.remove(PICKER_TARGET_STORAGE_KEY);
    }
}

/** Resolves, once, to the photo that was picked while the app was destroyed. */
export async function takeInterruptedPick({
    imagePicker,
    keyValueStorage,
}: PickerServices): Promise<{ target: UploadTarget; uri: string } | null> {
    const storedTarget = keyValueStorage.get(PICKER_TARGET_STORAGE_KEY);
    if (storedTarget === undefined) {
        return null;
    }
    keyValueStorage.remove(PICKER_TARGET_STORAGE_KEY);
    const uri = await imagePicker.getPendingImageUri();
    return uri === null ? null : { target: JSON.parse(storedTarget), uri };
}
