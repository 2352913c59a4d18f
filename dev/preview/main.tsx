/** The dev entry point: the real app, against the real server, on a fake device. */
import '@fontsource-variable/inter';
import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { version } from '../../package.json';
import { createRuntime } from '../../src/runtime';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBrowserDevice } from './browserDevice';
import { createBrowserStorage } from './browserStorage';
import { LeafletMapView } from './map/LeafletMapView';
import { Preview } from './Preview';
import './preview.css';
import { PreviewCodeScanner } from './PreviewCodeScanner';
import { createPreviewControls } from './previewControls';
import { startTextScaling } from './textScaling';

const device = createBrowserDevice();
const services = createFakeServices(device, {
  transport: { httpAdapter: axios.getAdapter('xhr'), WebSocket },
  storage: createBrowserStorage('app'),
  keychain: createBrowserStorage('keychain'),
  CodeScanner: PreviewCodeScanner,
  MapView: LeafletMapView,
});
const runtime = createRuntime(services, {
  apiUrl: `${window.location.origin}/api`,
  appVersion: version,
});

window.addEventListener('keydown', event => {
  if (event.key === 'Tab') {
    document.body.classList.add('keyboard-navigation');
  }
});
startTextScaling();
window.preview = createPreviewControls(device, runtime);
createRoot(document.getElementById('preview')!).render(
  <Preview controls={window.preview} />,
);
