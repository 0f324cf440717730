import { screen } from '@testing-library/react-native';

type Element = typeof screen.UNSAFE_root;

/**
 * Returns a function that lists the elements which have re-rendered since this call. An element receives a new props
 * object whenever the component that creates it renders.
 */
export function trackRenders(): () => Element[] {
    const propsByElement = new Map<Element, unknown>(
        screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]),
    );
    return () =>
        screen.UNSAFE_root.findAll(
            (element) => propsByElement.has(element) && propsByElement.get(element) !== element.props,
        );
}
