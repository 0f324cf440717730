const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The directories of src/ that each directory may import, besides itself and `SHARED_LAYERS`. */
const LAYER_DEPENDENCIES = {
    screens: ['navigation', 'features', 'api', 'services', 'components'],
    features: ['navigation', 'api', 'services', 'components'],
    api: ['services'],
    components: [],
    services: [],
    i18n: ['services'],
    theme: [],
    utils: [],
};
const SHARED_LAYERS = ['utils', 'i18n', 'theme'];

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => {
    const allowedLayers = [...new Set([layer, ...dependencies, ...SHARED_LAYERS])];
    return {
        target: `./src/${layer}`,
        from: './src',
        except: allowedLayers.map((name) => `./${name}`),
        message: `src/${layer} may import only from: ${allowedLayers.join(', ')}.`,
    };
});

const BARREL_MESSAGE = 'Import by subpath: the barrel file adds megabytes to the bundle.';
const BARREL_MODULES = [
    'lucide-react-native',
    'lucide-react-native/icons',
    'date-fns',
    'date-fns/locale',
    '@expo-google-fonts/fredoka',
    '@expo-google-fonts/inter',
];

module.exports = defineConfig([
    globalIgnores(['build/', 'server/', 'ios/', 'android/', '**/.expo/', 'src/api/schema.ts']),
    expoConfig,
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            'func-style': ['error', 'declaration'],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-restricted-imports': [
                'error',
                { paths: BARREL_MODULES.map((name) => ({ name, message: BARREL_MESSAGE, allowTypeImports: true })) },
            ],
        },
    },
    {
        files: ['index.ts', 'src/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            'import/no-default-export': 'error',
            'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development-only code belongs in dev/.' }],
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: __dirname,
                    zones: [
                        ...layerZones,
                        {
                            target: ['./index.ts', './src'],
                            from: ['./dev', './e2e', './scripts'],
                            message: 'Only tests may import development code.',
                        },
                        {
                            target: './src/!(services)/**',
                            from: './src/services/device',
                            message: 'Use the port through useServices(). Only the entry point imports adapters.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['*.config.js', 'dev/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        // Playwright's fixtures take a callback named `use`, which is not React's hook.
        files: ['e2e/**/*.ts'],
        rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
]);
