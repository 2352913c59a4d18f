import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { createRuntime } from '../../src/runtime';
import { startSession } from '../../src/store/thunks/sessionThunks';
import { FakeApi } from './FakeApi';
import { MemoryStorage } from './MemoryStorage';
import { PlainMapView } from './PlainMapView';
import { TestCodeScanner } from './TestCodeScanner';

export function buildSession({ user = {}, client = {} } = {}) {
  const id = user.id ?? 'maya';
  return {
    token: `token-${id}`,
    user: {
      id,
      clientId: 'northwind',
      email: `${id}@northwind.example`,
      name: 'Maya Lindqvist',
      mobile: '+46701740612',
      homeCountry: 'SE',
      emergencyContactName: 'Erik Lindqvist',
      emergencyContactPhone: '+46701740634',
      trackingEnabled: false,
      trackingOptIn: false,
      pushToken: null,
      createdAt: '2027-01-01T00:00:00Z',
      ...user,
    },
    client: {
      id: 'northwind',
      name: 'Northwind Energy',
      hotlineNumber: '+442079460000',
      smsNumber: null,
      featureFlags: [],
      ...client,
    },
  };
}

/** The real store and listeners on the preview's fake device, with a scripted API. */
export class TestPhone {
  api = new FakeApi();
  storage = new MemoryStorage();
  keychain = new MemoryStorage();

  constructor(deviceState = {}) {
    this.device = new FakeDevice(deviceState);
  }

  get state() {
    return this.runtime.store.getState();
  }

  /** Dispatches `action` and lets the requests that it causes settle. */
  async dispatchAction(action) {
    const result = this.runtime.store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
    return result;
  }

  async startApp() {
    const { api: transport, storage, keychain } = this;
    const services = createFakeServices(this.device, {
      transport,
      storage,
      keychain,
      CodeScanner: TestCodeScanner,
      MapView: PlainMapView,
    });
    this.runtime = createRuntime(services, {
      apiUrl: 'https://api.invalid',
      appVersion: '1.0.0',
    });
    await this.runtime.ready;
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Kills the process and starts it again: only the storage and the keychain survive. */
  async restartApp() {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    this.device = new FakeDevice({ ...this.device.state, keepRunningCount: 0 });
    await this.startApp();
  }

  signIn(session = buildSession()) {
    return this.dispatchAction(startSession(session));
  }
}

export async function startSignedInPhone(
  deviceState = {},
  session = buildSession(),
) {
  const phone = new TestPhone(deviceState);
  await phone.startApp();
  await phone.signIn(session);
  return phone;
}
