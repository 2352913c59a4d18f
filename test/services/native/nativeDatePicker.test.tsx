import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../../src/locales/createI18n';
import { nativeDatePicker } from '../../../src/services/native/nativeDatePicker';
import { advanceTime } from '../../support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2027, 0, 20);
const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const i18n = createI18n();
const onConfirm = jest.fn();
const onCancel = jest.fn();

function buildPicker() {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>
        <nativeDatePicker.DatePicker
          title="Start date"
          initialDate={new Date()}
          onConfirm={date => onConfirm(date)}
          onCancel={() => onCancel()}
        />
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

async function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  render(buildPicker());
  await advanceTime();
}

describe('on Android', () => {
  beforeEach(() => renderPicker('android'));

  it('does not reopen the dialog on a new render', () => {
    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the selected date', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
      {},
      SELECTED_DATE,
    );

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('cancels when the dialog is dismissed', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => renderPicker('ios'));

  it('confirms the selected date only with Done', () => {
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      SELECTED_DATE,
    );
    expect(onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });
});
