import { SERVER_TIME_HEADER } from '../../src/api/parseResponse';

/**
 * The network of a test. A request without a handler fails like a network error. A handler gets
 * `{ body, params, headers }` and returns `{ status = 200, data, headers }`.
 */
export class FakeApi {
  requests = [];
  sockets = [];
  handlers = new Map();
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;

  /** `route` is like "POST /alerts". A later handler for the same route replaces the earlier one. */
  handleRoute(route, handler) {
    this.handlers.set(route, handler);
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  httpAdapter = async config => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers,
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route) ?? failRequest;
    const timeout = new Promise((_resolve, reject) =>
      setTimeout(reject, config.timeout),
    );
    const response = await Promise.race([timeout, handler(request)]);
    const serverTime = new Date(Date.now() + this.clockOffsetMs).toISOString();
    const headers = { [SERVER_TIME_HEADER]: serverTime, ...response.headers };
    return { status: 200, config, ...response, headers };
  };

  WebSocket = createSocketClass(this.sockets);
}

export async function failRequest() {
  throw new Error('Network error.');
}

export function hangRequest() {
  return new Promise(() => undefined);
}

export function delayResponse(response, delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs, response));
}

export function createErrorResponse(status, code, headers = {}) {
  return { status, data: { code, message: code }, headers };
}

export function createPortalResponse(status = 200, data = { captive: true }) {
  return { status, data, headers: { [SERVER_TIME_HEADER]: undefined } };
}

/** A socket stays in the connecting state until the test calls `acceptConnection`. */
function createSocketClass(sockets) {
  return class FakeSocket extends EventTarget {
    readyState = 0;

    constructor() {
      super();
      sockets.push(this);
    }

    acceptConnection() {
      this.readyState = 1;
      this.dispatchEvent(new Event('open'));
    }

    emitFrame(event, data = {}) {
      this.dispatchEvent(
        new MessageEvent('message', { data: JSON.stringify({ event, data }) }),
      );
    }

    send() {}

    close(code = 1000) {
      this.readyState = 3;
      this.dispatchEvent(Object.assign(new Event('close'), { code }));
    }
  };
}
