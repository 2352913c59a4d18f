import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressText(text) {
  return pressElement(screen.getByText(text));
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

export async function updateDevice(phone, changes) {
  act(() => phone.device.updateState(changes));
  await advanceTime();
}
