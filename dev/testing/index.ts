export { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
export { InMemoryServer } from '../InMemoryServer';
export type { EventOptions } from '../InMemoryServer/fixtures';
export { pickDateTime, pressBackButton, setAppState, swipeToPage } from './deviceActions';
export { advanceAppTime, advanceTime, jumpClocks } from './fakeTime';
export {
    addPhotoBy,
    createGalleryFixture,
    getCellLabels,
    getImages,
    openGallery,
    openViewer,
    pressStars,
    scrollGrid,
} from './gallery';
export { createGuestPhone, createHostPhone, type Phone } from './phone';
export { renderApp } from './renderApp';
export { EVENT_REQUEST, PHOTO_LIST_REQUEST, UPLOAD_REQUEST } from './requestPatterns';
export { trackRenders } from './trackRenders';
export { UploadQueueHarness } from './UploadQueueHarness';
export { pressButton, pressText, selectTab, takePhoto } from './userActions';
