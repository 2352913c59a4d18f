import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { refreshCountryContent } from '../../src/store/thunks/contentThunks';
import { buildRisk, serveCountry } from '../support/destinations';
import { createErrorResponse } from '../support/FakeApi';
import { renderApp } from '../support/renderApp';
import { startSignedInPhone } from '../support/TestPhone';
import { pressText } from '../support/userActions';

async function openKenya(risk = {}) {
  const phone = await startSignedInPhone();
  serveCountry(phone, 'KE', { risk: buildRisk(risk) });
  await renderApp(phone);
  await pressText('Kenya');
  return phone;
}

function renderSection(body) {
  return openKenya({ sections: [{ title: 'Security', body }] });
}

test('the detail says what the level means', async () => {
  await openKenya({ level: 4 });

  expect(
    screen.getByText('Travel only with a security plan'),
  ).toBeOnTheScreen();
});

test('no country reads "Not assessed" before the levels have loaded', async () => {
  await renderApp(await startSignedInPhone());

  await pressText('Destinations');

  expect(
    screen.getByText('Risk levels are not on this phone yet'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Not assessed')).toBeNull();
});

describe('Markdown', () => {
  test.each([
    'https://advice.example/',
    'http://advice.example/',
    'tel:112',
    'mailto:help@advice.example',
  ])('opens a link to %s', async url => {
    const phone = await renderSection(`[Link](${url})`);

    await pressText('Link');

    expect(phone.device.state.lastOpenedUrl).toBe(url);
  });

  test.each([
    'sms:112',
    'havenline://register?code=1',
    'intent://scan',
    '/relative',
  ])('shows a link to %s as plain text', async url => {
    const phone = await renderSection(`[Link](${url})`);

    await pressText('Link');

    expect(screen.queryByRole('link')).toBeNull();
    expect(phone.device.state.lastOpenedUrl).toBeNull();
  });

  test('shows the description of an image instead of loading it', async () => {
    await renderSection('![Border map](https://advice.example/map.png)');

    expect(screen.getByText('Border map')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  test('numbers an ordered list inside a bullet list', async () => {
    await renderSection('- Steps\n\n  3. Drop\n  4. Cover');

    expect(screen.getByText('4.')).toBeOnTheScreen();
  });
});

describe('a part of the official advice', () => {
  let phone;

  beforeEach(async () => {
    phone = await openKenya();
    await pressText('Official advice');
    await pressText('Warnings');
  });

  test('opens a cross-reference inside the app', async () => {
    await pressText('the regions');

    expect(screen.getByText('Avoid the border.')).toBeOnTheScreen();
  });

  test('disappears when the advice is withdrawn', async () => {
    phone.api.handleRoute('GET /countries/KE/advice', () =>
      createErrorResponse(404, 'no_advice'),
    );

    await act(() =>
      phone.dispatchAction(refreshCountryContent('KE', 'advice')),
    );

    expect(screen.getByText('This advice has changed')).toBeOnTheScreen();
  });
});
