import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button whose accessible name matches `name`, presses it, and lets an async handler start. */
export async function pressButton(name: string | RegExp): Promise<void> {
    const button = await screen.findByRole('button', { name });
    await act(async () => {
        fireEvent.press(button);
    });
}
