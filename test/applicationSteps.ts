import { i18n } from '../src/translations';
import { fillField, pressButton, pressByRole } from './renderApp';

async function chooseCurrentLocation() {
  await pressButton(/Choose a location/);
  await pressButton(/Current location/);
}

async function fillLicense(licenseNo: string) {
  await fillField('License number', licenseNo);
  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
}

export async function openProviderLicenseStep() {
  await pressButton(/^Category/);
  await pressByRole('radio', 'Clinic');
  await fillField('Business name', 'Sheger Clinic');
  await pressButton('Next');
  await chooseCurrentLocation();
  await fillField('Address or landmark', 'Beside the post office');
  await pressButton('Next');
}

/** Fills every step, and stops before the last button. */
export async function completeProviderSteps() {
  await openProviderLicenseStep();
  await fillLicense('CL-20418');
}

/** Fills every step, asking to join providerName, and stops before the last button. */
export async function completeDriverSteps(providerName: string) {
  await fillField('Make and color', 'White Toyota Vitz');
  await fillField('Plate number', 'AA 3-45678');
  await pressButton('Next');
  await chooseCurrentLocation();
  await pressByRole('radio', /Join a provider/);
  await fillField(i18n.t('driver.picker.search'), providerName);
  await pressButton(new RegExp(providerName));
  await pressButton('Next');
  await fillLicense('DL-55012');
}
