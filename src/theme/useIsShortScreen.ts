import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** True on phones such as the iPhone SE, where decoration has to make room for the controls. */
export function useIsShortScreen(): boolean {
    return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
