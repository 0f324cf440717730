export { expect } from '@playwright/test';

export * from './actions';
export { test } from './fixtures';
export { createJpeg } from './images';
export type { Phone } from './Phone';
export { captureScreen, expectAccessible } from './screens';
export type { TestApi, TestUser } from './TestApi';
export { t } from './variant';
