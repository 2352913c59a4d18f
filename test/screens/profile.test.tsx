import { fireEvent, screen } from '@testing-library/react-native';
import { selectProfile } from '../../src/store/selectors/profileSelectors';
import { createErrorResponse, failRequest } from '../support/FakeApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterText, pressButton, restartApp } from '../support/userActions';
import { buildSession, startSignedInPhone } from '../support/TestPhone';

async function openProfileSetup() {
  const phone = await startSignedInPhone(
    {},
    buildSession({ user: { name: null, mobile: null } }),
  );
  await renderApp(phone);
  return phone;
}

async function openEditProfile() {
  const phone = await startSignedInPhone();
  await renderApp(phone);
  await pressButton(/^Settings/);
  await pressButton(/Edit profile/);
  return phone;
}

describe('Profile Setup', () => {
  test('resumes with the typed text after a restart', async () => {
    const phone = await openProfileSetup();
    await enterText('Full name', 'Nora Had');
    await advanceTime(100);

    await restartApp(phone);

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Nora Had');
  });

  test('shows the country code that a national number gets', async () => {
    await openProfileSetup();
    await enterText('Mobile number', '070-174 06 12');

    fireEvent(screen.getByLabelText('Mobile number'), 'blur');

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
      '+46 70 174 06 12',
    );
  });

  test('saves nothing while a field is invalid', async () => {
    const phone = await openProfileSetup();
    await enterText('Full name', 'Nora Haddad');

    await pressButton('Continue');

    expect(screen.getByText(/Enter a valid number/)).toBeOnTheScreen();
    expect(selectProfile(phone.state).name).toBeNull();
  });

  test('offers the hotline', async () => {
    const phone = await openProfileSetup();

    await pressButton('Need help now?');
    await pressButton('Call hotline');

    expect(phone.device.state.lastOpenedUrl).toBe('tel:+442079460000');
  });

  test('can be postponed, and Home then reminds of it', async () => {
    await openProfileSetup();

    await pressButton('Later');

    expect(
      screen.getByRole('button', { name: 'Finish your profile' }),
    ).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  test('saves and closes', async () => {
    const phone = await openEditProfile();
    await enterText('Full name', 'Maya Berg');

    await pressButton('Save');

    expect(selectProfile(phone.state).name).toBe('Maya Berg');
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  test('does not call an undelivered edit saved', async () => {
    const phone = await openEditProfile();
    phone.api.handleRoute('PATCH /me', failRequest);
    await enterText('Full name', 'Maya Berg');

    await pressButton('Save');

    expect(screen.getByText(/^Saved on this phone/)).toBeOnTheScreen();
  });

  test('is offered again after a rejected edit', async () => {
    const phone = await openEditProfile();
    phone.api.handleRoute('PATCH /me', () =>
      createErrorResponse(500, 'internal_error'),
    );
    await enterText('Full name', 'Maya Berg');

    await pressButton('Save');
    await pressButton('Back');

    expect(
      screen.getByText(/does not have your latest profile/),
    ).toBeOnTheScreen();
  });

  test('asks before it discards an edit', async () => {
    await openEditProfile();
    await enterText('Full name', 'Maya Berg');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
