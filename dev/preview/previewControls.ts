import type { SessionRead } from '../../src/api/generatedApi';
import type { Runtime } from '../../src/runtime';
import { sessionEnded } from '../../src/store/slices/sessionSlice';
import { refreshPermissions } from '../../src/store/thunks/permissionThunks';
import { refreshPosition } from '../../src/store/thunks/positionThunks';
import { startSession } from '../../src/store/thunks/sessionThunks';
import type { FakeDevice } from '../fakes/FakeDevice';

/** The interface through which the panels and the end-to-end tests control the preview. */
export interface PreviewControls {
  device: FakeDevice;
  runtime: Runtime;
  signIn(session: SessionRead): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createPreviewControls(
  device: FakeDevice,
  runtime: Runtime,
): PreviewControls {
  const { dispatch } = runtime.store;
  // On a phone the app notices these within a minute, or on return from the system settings.
  device.observeField('permissions', () => dispatch(refreshPermissions()));
  device.observeField(
    'position',
    () => device.state.isForeground && dispatch(refreshPosition()),
  );
  return {
    device,
    runtime,
    async signIn(session) {
      await runtime.ready;
      dispatch(sessionEnded('unauthorized'));
      await dispatch(startSession(session));
    },
  };
}
