export { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
export { InMemoryServer } from '../InMemoryServer';
export { pickDateTime, pressBackButton, setAppState, swipeToPage } from './deviceActions';
export { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';
