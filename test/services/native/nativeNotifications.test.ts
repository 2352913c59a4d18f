import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeNotifications } from '../../../src/services/native/nativeNotifications';
import { createNativePush } from '../../../src/services/native/nativePush';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = { name: 'Thread', params: { threadId: 'protest' } };
const NOTIFICATION = {
  id: 'n1',
  title: 'Protest',
  body: 'Keep <500 m',
  channel: 'critical',
  target: TARGET,
};
const PRESSED_NOTIFICATION = { data: { target: JSON.stringify(TARGET) } };

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

async function displayNotification(overrides = {}) {
  await createNativeNotifications().displayNotification({
    ...NOTIFICATION,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

async function listPressedTargets(service) {
  const targets = [];
  service.onPress(target => targets.push(target));
  await jest.advanceTimersByTimeAsync(0);
  return targets;
}

it('gives every Android channel but the silent one a sound', async () => {
  await createNativeNotifications().setChannelNames({
    critical: 'A',
    warning: 'B',
    info: 'C',
    silent: 'D',
  });

  const [channels] = notifee.createChannels.mock.lastCall;
  expect(channels.filter(channel => !channel.sound)).toMatchObject([
    { id: 'silent' },
  ]);
});

it('escapes text that Android would parse as HTML', async () => {
  expect((await displayNotification()).body).toBe('Keep &lt;500 m');
});

it.each([
  ['critical', { sound: 'default', interruptionLevel: 'timeSensitive' }],
  ['silent', { interruptionLevel: 'active' }],
])('maps channel %s to its iOS options', async (channel, expectedOptions) => {
  Platform.OS = 'ios';

  expect((await displayNotification({ channel })).ios).toEqual(expectedOptions);
});

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: PRESSED_NOTIFICATION,
  });

  expect(await listPressedTargets(createNativeNotifications())).toEqual([
    TARGET,
  ]);
});

it('reports a background press from before the listener was set', async () => {
  const service = createNativeNotifications();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  handleEvent({
    type: EventType.PRESS,
    detail: { notification: PRESSED_NOTIFICATION },
  });

  expect(await listPressedTargets(service)).toEqual([TARGET]);
});

it('schedules an inexact alarm when exact ones are not allowed', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: 0 },
  });

  await createNativeNotifications().scheduleNotification(
    NOTIFICATION,
    Date.now() + 60_000,
  );

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

describe('the push gateway', () => {
  const closeConnection = jest.fn();
  const source = {
    openConnection: jest.fn(() => closeConnection),
    notice: { title: 'Ready', body: 'On' },
  };

  it.each([
    ['android', 1],
    ['ios', 0],
  ])('starts on %s %d foreground service', async (platform, expectedCount) => {
    Platform.OS = platform;
    const gateway = createNativePush();

    gateway.register(source);
    await jest.advanceTimersByTimeAsync(0);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(expectedCount);
    gateway.unregister();
  });

  it('closes the connection and stops the service on unregister', async () => {
    const gateway = createNativePush();
    gateway.register(source);

    gateway.unregister();
    await jest.advanceTimersByTimeAsync(0);

    expect(closeConnection).toHaveBeenCalledTimes(1);
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });
});
