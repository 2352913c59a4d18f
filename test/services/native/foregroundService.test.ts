jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const ALERT_NOTICE = { title: 'Alert', body: 'Sending' };
const CONNECTION_NOTICE = { title: 'Connection', body: 'Ready' };

let notifee;
let acquireForegroundService;

beforeEach(() => {
  jest.resetModules();
  notifee = require('@notifee/react-native').default;
  ({
    acquireForegroundService,
  } = require('../../../src/services/native/foregroundService'));
});

async function getDisplayedTitle() {
  await jest.advanceTimersByTimeAsync(0);
  return notifee.displayNotification.mock.lastCall[0].title;
}

test('a notice of low priority does not replace another', async () => {
  acquireForegroundService(ALERT_NOTICE);
  acquireForegroundService(CONNECTION_NOTICE, 'low');

  expect(await getDisplayedTitle()).toBe('Alert');
});

test('the service continues for the remaining caller', async () => {
  acquireForegroundService(CONNECTION_NOTICE, 'low');
  const releaseService = acquireForegroundService(ALERT_NOTICE);

  releaseService();

  expect(await getDisplayedTitle()).toBe('Connection');
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('a refused start does not block the next one', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Refused.'));
  acquireForegroundService(CONNECTION_NOTICE, 'low');
  await jest.advanceTimersByTimeAsync(0);

  acquireForegroundService(ALERT_NOTICE);

  expect(await getDisplayedTitle()).toBe('Alert');
});
