import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { DevicePanel } from './panels/DevicePanel';
import { LoginPanel } from './panels/LoginPanel';
import { MailPanel } from './panels/MailPanel';
import { OfficerPanel } from './panels/OfficerPanel';
import { Phone } from './Phone';
import type { PreviewControls } from './previewControls';
import { fetchTestLogins, type TestLogins } from './testLogins';

const PANEL_NAMES = ['Officer', 'Mail', 'Device'] as const;

interface PreviewProps {
  controls: PreviewControls;
}

export function Preview({ controls }: PreviewProps): ReactElement {
  const [logins, setLogins] = useState<TestLogins>({
    travellers: [],
    staff: [],
  });
  const [panelName, setPanelName] =
    useState<(typeof PANEL_NAMES)[number]>('Officer');
  // A wide window shows the panels regardless of `arePanelsOpen`.
  const [arePanelsOpen, setArePanelsOpen] = useState(false);

  useEffect(() => {
    fetchTestLogins().then(setLogins);
  }, []);

  return (
    <Provider store={controls.runtime.store}>
      <Phone
        controls={controls}
        onOpenPanels={() => setArePanelsOpen(true)}
        onOpenMail={() => {
          setPanelName('Mail');
          setArePanelsOpen(true);
        }}
      />
      <aside
        className="panels"
        data-open={arePanelsOpen}
        aria-label="Dev tools"
      >
        <header className="row">
          <h1>Havenline preview</h1>
          <button
            className="panels-close"
            onClick={() => setArePanelsOpen(false)}
          >
            Show the app
          </button>
        </header>
        <LoginPanel
          controls={controls}
          travellers={logins.travellers}
          onSignedIn={() => setArePanelsOpen(false)}
        />
        <div role="tablist" className="tabs">
          {PANEL_NAMES.map(name => (
            <button
              key={name}
              role="tab"
              aria-selected={name === panelName}
              onClick={() => setPanelName(name)}
            >
              {name}
            </button>
          ))}
        </div>
        {panelName === 'Officer' && <OfficerPanel staff={logins.staff} />}
        {panelName === 'Mail' && (
          <MailPanel
            onOpenLink={url => {
              controls.device.updateState({
                isForeground: true,
                incomingLink: { url },
              });
              setArePanelsOpen(false);
            }}
          />
        )}
        {panelName === 'Device' && <DevicePanel device={controls.device} />}
      </aside>
    </Provider>
  );
}
