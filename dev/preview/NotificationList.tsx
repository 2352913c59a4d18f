import type { ReactElement } from 'react';
import type { FakeDevice } from '../fakes/FakeDevice';
import './notifications.css';
import { useDeviceState } from './useDeviceState';

interface NotificationListProps {
  device: FakeDevice;
}

/** The fake phone's lock screen notifications. */
export function NotificationList({
  device,
}: NotificationListProps): ReactElement {
  const { notifications } = useDeviceState(device);
  return (
    <section className="notifications" aria-label="Notifications">
      {notifications.map(notification => (
        <button
          key={notification.id}
          data-channel={notification.channel}
          onClick={() => device.pressNotification(notification)}
        >
          <small>
            Havenline ·{' '}
            {notification.channel === 'silent' ? 'silent' : 'with sound'}
          </small>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
        </button>
      ))}
    </section>
  );
}
