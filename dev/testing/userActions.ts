import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets an async handler start inside `act`. */
async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
    await act(async () => void fireEvent.press(element));
}

/** Waits for the button whose accessible name matches `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
    await pressElement(await screen.findByRole('button', { name }));
}

export async function pressText(text: string): Promise<void> {
    await pressElement(await screen.findByText(text));
}

export async function selectTab(name: string): Promise<void> {
    await pressElement(await screen.findByRole('tab', { name }));
}

/** From the Tasks tab. */
export async function takePhoto(taskTitle = 'The first dance'): Promise<void> {
    await pressButton(`Take photo: ${taskTitle}`);
    await pressButton('Take photo');
    await pressButton('Use photo');
}
