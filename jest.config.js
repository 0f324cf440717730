// Tests of dates expect this zone, including its two clock changes a year.
process.env.TZ = 'Europe/Berlin';

const DEVICE_TESTS = '<rootDir>/src/services/device/';
const CONTRACT_TESTS = '<rootDir>/dev/contract/';
const PHONE_BUILD_TESTS = '<rootDir>/dev/phoneBuild/';

const commonOptions = { roots: ['<rootDir>/src', '<rootDir>/dev'] };

function createDeviceProject(platform) {
    return {
        ...commonOptions,
        displayName: `device-${platform}`,
        preset: `jest-expo/${platform}`,
        testMatch: [`${DEVICE_TESTS}**/*.test.{ts,tsx}`],
        testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
        clearMocks: true,
    };
}

function createNodeProject(displayName, directory) {
    return { ...commonOptions, displayName, testEnvironment: 'node', testMatch: [`${directory}**/*.test.ts`] };
}

/** @type {import('jest').Config} */
module.exports = {
    // The first render of a test file loads and transforms the whole app.
    testTimeout: 60_000,
    // A worker's memory grows with each test file. At 2 GB, its exit can exceed the 500 ms after which Jest kills it.
    workerIdleMemoryLimit: '1GB',
    projects: [
        {
            ...commonOptions,
            displayName: 'app',
            preset: 'jest-expo',
            testMatch: ['**/*.test.{ts,tsx}'],
            testPathIgnorePatterns: [DEVICE_TESTS, CONTRACT_TESTS, PHONE_BUILD_TESTS],
            resolver: 'react-native-worklets/jest/resolver.js',
            // Lucide ships .mjs files, which the preset neither matches nor lets through.
            transform: { '\\.mjs$': 'babel-jest' },
            transformIgnorePatterns: [
                '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native|react-error-boundary|make-plural))',
                '/node_modules/react-native-reanimated/plugin/',
                '/node_modules/@react-native/babel-preset/',
            ],
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
        },
        createDeviceProject('ios'),
        createDeviceProject('android'),
        createNodeProject('contract', CONTRACT_TESTS),
        createNodeProject('phone-build', PHONE_BUILD_TESTS),
    ],
};
