import { rejectRequests } from './apiErrors';

export async function listStays(travellerApi) {
  return (await travellerApi.get('/stays')).data.items;
}

export async function deleteAllStays(travellerApi) {
  for (const { id } of await listStays(travellerApi)) {
    await travellerApi.delete(`/stays/${id}`);
  }
}

export function rejectStayWrites(page) {
  return rejectRequests(page, '**/api/stays/*', 422, 'validation_error');
}

export function openStays(phone) {
  return phone.getButton(new RegExp(`^${phone.t('stays.title')}`)).click();
}

export function getCityInput(phone) {
  return phone.page.getByRole('textbox', { name: phone.t('stays.form.city') });
}

export async function selectCountry(phone, name) {
  await phone
    .getButton(new RegExp(`^${phone.t('stays.form.country')},`))
    .click();
  await phone.page.getByRole('searchbox').fill(name);
  await phone.getButton(name).click();
}

export function openDatePicker(phone, field) {
  return phone
    .getButton(new RegExp(`^${phone.t(`stays.form.${field}`)},`))
    .click();
}

/** Selects a day of the month on which the picker opens. */
export async function selectDay(phone, field, dayOfMonth) {
  await openDatePicker(phone, field);
  await phone.page
    .getByRole('radio', { name: new RegExp(`^${dayOfMonth}\\b`) })
    .click();
  await phone.getButton(phone.t('stays.datePicker.confirm')).click();
}
