import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function restartApp(phone) {
  screen.unmount();
  await phone.restartApp();
  await renderApp(phone);
}
