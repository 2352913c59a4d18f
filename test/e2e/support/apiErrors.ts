import { SERVER_TIME_HEADER } from '../../../src/api/parseResponse';

/** Answers the requests that match `urlPattern` with an error in the server's format. */
export function rejectRequests(page, urlPattern, status, code) {
  return page.route(urlPattern, route =>
    route.fulfill({
      status,
      json: { code, message: code },
      headers: { [SERVER_TIME_HEADER]: new Date().toISOString() },
    }),
  );
}
