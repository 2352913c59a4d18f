import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { receiveServerAlert } from '../../src/store/thunks/alertDeliveryThunks';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { acceptAlert, buildServerAlert } from '../support/alerts';
import { renderApp } from '../support/renderApp';
import { startSignedInPhone } from '../support/TestPhone';
import { pressButton } from '../support/userActions';

const EXPLANATION = 'Your security team has closed this alert.';

describe('an alert that is resolved while Home is open', () => {
  beforeEach(async () => {
    const phone = await startSignedInPhone();
    phone.api.handleRoute('POST /alerts', acceptAlert);
    const id = await phone.dispatchAction(raiseAlert());
    await renderApp(phone);
    const serverAlert = buildServerAlert({ id, state: 'resolved' });
    await act(() => phone.dispatchAction(receiveServerAlert(serverAlert)));
  });

  it('is explained in the banner', () => {
    expect(screen.getByText(EXPLANATION)).toBeVisible();
  });

  it('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Alert resolved. ${EXPLANATION}`,
    );
  });

  it('leaves the banner when dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText(EXPLANATION)).toBeNull();
  });

  it('leaves the banner once it was viewed', async () => {
    await pressButton(/Open your alert/);
    await pressButton('Done');

    expect(screen.queryByText(EXPLANATION)).toBeNull();
  });
});
