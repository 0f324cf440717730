import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import { Emitter } from '../Emitter';

const appStateChanges = new Emitter<AppStateStatus>();
const backPressHandlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

/** Connects React Native's `AppState` and `BackHandler` to the functions below. Runs before each test. */
export function connectSystemEvents(): void {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => ({
        remove: appStateChanges.subscribe((appState) => type === 'change' && listener(appState)),
    }));
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
        backPressHandlers.add(handler);
        return { remove: () => backPressHandlers.delete(handler) };
    });
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
    AppState.currentState = appState;
    await act(async () => appStateChanges.emit(appState));
}

/** Presses Android's back button: handlers run newest first, until one returns true. */
export async function pressBackButton(): Promise<void> {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    await act(async () => void [...backPressHandlers].reverse().some((handler) => handler(event)));
}

/** Swipes the pager of the screen in front. Does nothing while its scrolling is disabled. */
export function swipeToPage(index: number): void {
    fireEvent(screen.getByTestId('pager'), 'accessibilityAction', { nativeEvent: { actionName: String(index) } });
}

/** Sets the open date-time picker. */
export function pickDateTime(value: Date | string | number): void {
    fireEvent.changeText(screen.getByTestId('date-time-picker'), new Date(value).toISOString());
}
