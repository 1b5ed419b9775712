import { expect } from '@playwright/test';
import { registerAccount, signInAsAdmin } from './accounts';

/** fields needs type, lat and lng. */
export async function createVerifiedDriver(fields) {
  const account = await registerAccount('driver', 'Dawit Girma');
  const driver = await account.api.put('/me/driver', {
    licenseNo: 'DL-20418',
    licensePhotoUrl: await account.api.uploadPhoto('license'),
    vehicleDescription: 'Blue Toyota Vitz',
    plateNumber: 'AA 3-41275',
    city: 'Addis Ababa',
    ...fields,
  });
  const admin = await signInAsAdmin();
  await admin.api.patch(`/admin/drivers/${driver.id}/status`, { status: 'verified' });
  return account;
}

function setDriverOnline(account, { lat, lng }) {
  return account.api.put('/me/driver/presence', { isOnline: true, lat, lng });
}

export async function createOnlineDriver(fields) {
  const account = await createVerifiedDriver(fields);
  await setDriverOnline(account, fields);
  return account;
}

export function setRideState(account, rideId: string, state: string) {
  return account.api.patch(`/rides/${rideId}/state`, { state });
}

/** Waits for the driver's offer, accepts it and returns its rideId. */
export async function acceptOffer(account) {
  const listOffers = async () => (await account.api.get('/me/driver/offers')).items;
  await expect.poll(listOffers).toHaveLength(1);
  const [{ rideId }] = await listOffers();
  await setRideState(account, rideId, 'assigned');
  return rideId;
}
