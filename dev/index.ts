import { registerRootComponent } from 'expo';

import { PreviewFrame } from './preview/controls/PreviewFrame';
import { PreviewApp } from './preview/PreviewApp';

// The frame loads this page again in an iframe with `controls=0`, so that the app has a phone-sized window.
const hasControls = new URLSearchParams(location.search).get('controls') !== '0';

registerRootComponent(hasControls ? PreviewFrame : PreviewApp);
