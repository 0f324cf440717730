import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

test('announces each new message once', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });

    ['Too short', 'Too short', undefined, 'Too long'].forEach((message) => rerender(message));

    expect(announce.mock.calls).toEqual([['Too short'], ['Too long']]);
});
