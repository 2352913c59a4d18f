import type { ReactElement } from 'react';
import { PERMISSION_NAMES } from '../../../src/services/PermissionService';
import type { FakeDevice } from '../../fakes/FakeDevice';
import { clearBrowserStorage } from '../browserStorage';
import { useDeviceState } from '../useDeviceState';
import { CheckboxRow } from './CheckboxRow';
import { PositionCard } from './PositionCard';
import { PushCard } from './PushCard';
import { SelectRow } from './SelectRow';

const PERMISSION_LABELS = {
  camera: 'Camera',
  location: 'Location',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
};

async function reinstallApp(): Promise<void> {
  await clearBrowserStorage();
  window.location.reload();
}

interface DevicePanelProps {
  device: FakeDevice;
}

export function DevicePanel({ device }: DevicePanelProps): ReactElement {
  const state = useDeviceState(device);
  return (
    <>
      <section className="card">
        <h2>Phone</h2>
        <CheckboxRow
          label="Airplane mode"
          isChecked={state.isAirplaneMode}
          onChange={isAirplaneMode => device.updateState({ isAirplaneMode })}
        />
        <CheckboxRow
          label="App in the background"
          isChecked={!state.isForeground}
          onChange={isBackground =>
            device.updateState({ isForeground: !isBackground })
          }
        />
        <CheckboxRow
          label="Dialler, SMS and maps apps open"
          isChecked={state.canOpenLinks}
          onChange={canOpenLinks => device.updateState({ canOpenLinks })}
        />
        <SelectRow
          label="Platform"
          value={state.platform}
          options={['ios', 'android']}
          onChange={platform => device.updateState({ platform })}
        />
        <div className="options">
          <button onClick={() => device.wakeApp()}>Background refresh</button>
          <button onClick={() => window.location.reload()}>
            Restart the app
          </button>
          <button onClick={reinstallApp}>Reinstall the app</button>
        </div>
      </section>
      <section className="card">
        <h2>Last hand-off</h2>
        <code>
          {state.lastOpenedUrl ??
            'The app has not opened the dialler, SMS or maps yet.'}
        </code>
      </section>
      <PositionCard device={device} />
      <PushCard device={device} />
      <section className="card">
        <h2>Permissions</h2>
        {PERMISSION_NAMES.map(name => (
          <SelectRow
            key={name}
            label={PERMISSION_LABELS[name]}
            value={state.permissions[name]}
            options={['granted', 'requestable', 'blocked', 'unavailable']}
            onChange={status => device.setPermission(name, status)}
          />
        ))}
        <SelectRow
          label="Answer to a prompt"
          value={state.promptAnswer}
          options={['granted', 'blocked']}
          onChange={promptAnswer => device.updateState({ promptAnswer })}
        />
      </section>
    </>
  );
}
