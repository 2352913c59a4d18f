import { buildSession, startSignedInPhone } from './TestPhone';

export const CHECK_IN_ROUTE = 'POST /check-in-timers/timer-1/check-in';
export const EXTEND_ROUTE = 'POST /check-in-timers/timer-1/extend';

/** Scripts the timer routes of a server whose clock is `clockOffsetMs` ahead of the phone's. */
export function handleTimerRoutes(api, clockOffsetMs = 0) {
  const server = { timer: null };
  const formatServerTime = (deviceTime = Date.now()) =>
    new Date(deviceTime + clockOffsetMs).toISOString();
  const readTimer = () => ({ ...server.timer, serverTime: formatServerTime() });

  api.handleRoute('GET /check-in-timers', () => ({
    data: { items: server.timer?.checkedInAt === null ? [readTimer()] : [] },
  }));
  api.handleRoute('POST /check-in-timers', ({ body }) => {
    server.timer = {
      id: 'timer-1',
      state: 'running',
      note: body.note || null,
      createdAt: formatServerTime(),
      dueAt: formatServerTime(Date.parse(body.dueAt)),
      checkedInAt: null,
    };
    return { status: 201, data: readTimer() };
  });
  api.handleRoute(EXTEND_ROUTE, ({ body }) => {
    server.timer.dueAt = body.dueAt;
    return { data: readTimer() };
  });
  api.handleRoute(CHECK_IN_ROUTE, () => {
    server.timer.checkedInAt = formatServerTime();
    return { data: readTimer() };
  });
  return server;
}

export function startPhoneWithTimerFeature() {
  return startSignedInPhone(
    {},
    buildSession({ client: { featureFlags: ['check_in_timer'] } }),
  );
}
