import fc from 'fast-check';
import {
  createErrorResponse,
  createPortalResponse,
  delayResponse,
  failRequest,
  hangRequest,
} from './FakeApi';

const LATE_RESPONSE_DELAY_MS = 12_000;

/** Each gets the call that runs the request on the server, and returns what the app receives. */
const NETWORK_MODES = {
  working: callServer => callServer(),
  offline: failRequest,
  hanging: hangRequest,
  htmlCaptivePortal: () =>
    createPortalResponse(200, '<html>Hotel Wi-Fi</html>'),
  jsonCaptivePortal: () => createPortalResponse(),
  serverOutage: () => createErrorResponse(503, 'service_unavailable'),
  lostResponse: callServer => {
    callServer();
    return failRequest();
  },
  lateResponse: callServer =>
    delayResponse(callServer(), LATE_RESPONSE_DELAY_MS),
};

export const networkModeArbitrary = fc.constantFrom(
  ...Object.keys(NETWORK_MODES),
);

/** The fault that is injected between two actions of the traveller. */
export const faultArbitrary = fc.record({
  waitMs: fc.constantFrom(0, 1_000, 11_000, 31_000),
  networkMode: networkModeArbitrary,
  isAppKilled: fc.constantFrom(false, false, false, true),
});

export class UnreliableNetwork {
  constructor(phone, mode) {
    this.phone = phone;
    this.mode = mode;
  }

  handleRoute(route, handler) {
    this.phone.api.handleRoute(route, request =>
      NETWORK_MODES[this.mode](() => handler(request)),
    );
  }

  async applyFault({ waitMs, networkMode, isAppKilled }) {
    await jest.advanceTimersByTimeAsync(waitMs);
    this.mode = networkMode;
    if (isAppKilled) {
      await this.phone.restartApp();
    }
  }

  /** The phone gets no connectivity event, so only its retry timers notice the recovery. */
  async restoreNetwork() {
    this.mode = 'working';
    await jest.advanceTimersByTimeAsync(45_000);
  }
}
