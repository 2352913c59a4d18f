import type { ReactElement } from 'react';
import type { FakeDevice } from '../../fakes/FakeDevice';
import { buildScriptedMessage } from '../../fakes/fakePush';

interface PushCardProps {
  device: FakeDevice;
}

export function PushCard({ device }: PushCardProps): ReactElement {
  return (
    <section className="card">
      <h2>Push</h2>
      <button
        onClick={() =>
          device.updateState({ pushedMessage: buildScriptedMessage() })
        }
      >
        Push a scripted critical message
      </button>
      <p className="muted">
        The server does not know its thread, so a reply fails. Send a real
        warning from the Officer panel.
      </p>
    </section>
  );
}
