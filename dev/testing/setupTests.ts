import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { connectSystemEvents } from './deviceActions';
import { installFakeTime } from './fakeTime';

// Only the native side of third-party views is replaced. No module of the app is mocked.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
    __esModule: true,
    default: jest.requireActual('./FakeModal').FakeModal,
}));

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup replaces the list with an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 130 }),
}));

setUpTests();
beforeEach(connectSystemEvents);
beforeEach(installFakeTime);
afterEach(() => jest.useRealTimers());

// The mock of ScrollView has no native tag, for which Reanimated's useScrollOffset would log a warning.
beforeEach(() => void jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1));

// In fake time, which a query advances while it waits. It covers the delay of a live refresh and of two retries.
configure({ asyncUtilTimeout: 10_000 });
