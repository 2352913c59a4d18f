import type { ReactElement } from 'react';
import { useAppSelector } from '../../../src/store/hooks';
import { selectUser } from '../../../src/store/slices/sessionSlice';
import { grantRequestablePermissions } from '../browserDevice';
import type { PreviewControls } from '../previewControls';
import { createTestSession, type TestLogins } from '../testLogins';

interface LoginPanelProps {
  controls: PreviewControls;
  travellers: TestLogins['travellers'];
  onSignedIn(): void;
}

export function LoginPanel({
  controls,
  travellers,
  onSignedIn,
}: LoginPanelProps): ReactElement {
  const user = useAppSelector(selectUser);

  async function signInAs(email: string): Promise<void> {
    grantRequestablePermissions(controls.device);
    await controls.signIn(await createTestSession(email));
    onSignedIn();
  }

  return (
    <section className="card">
      <h2>Test logins</h2>
      <div className="options">
        {travellers.map(({ name, email, clientName }) => (
          <button
            key={email}
            aria-pressed={email === user?.email}
            onClick={() => signInAs(email)}
          >
            {name} <small>{clientName}</small>
          </button>
        ))}
      </div>
    </section>
  );
}
