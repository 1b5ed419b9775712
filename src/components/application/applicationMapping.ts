import type { Driver, DriverInput, Provider, ProviderInput } from '../../services/api';
import { formatPhone } from '../../utils/phone';
import { createLocationChoice } from '../location/locationChoice';
import type { Application, DriverApplication, ProviderApplication } from './applicationSchema';
import { hasSpecialties, isHomeServiceOptional } from './categoryRules';

export function toProviderApplication(provider: Provider): ProviderApplication {
  return {
    role: 'provider',
    category: provider.category,
    name: provider.name,
    phone: formatPhone(provider.phone),
    homeService: provider.homeService,
    location: createLocationChoice('pin', provider),
    city: provider.city,
    addressText: provider.addressText,
    licenseNo: provider.licenseNo,
    licensePhoto: { url: provider.licensePhotoUrl },
    description: provider.description,
    specialties: provider.specialties,
    photo: provider.photoUrl ? { url: provider.photoUrl } : null,
  };
}

export function toDriverApplication(driver: Driver): DriverApplication {
  return {
    role: 'driver',
    type: driver.type,
    vehicleDescription: driver.vehicleDescription,
    plateNumber: driver.plateNumber,
    location: createLocationChoice('pin', driver),
    city: driver.city,
    fleetOperator: null,
    licenseNo: driver.licenseNo,
    licensePhoto: { url: driver.licensePhotoUrl },
  };
}

/** Clears the fields that the form hides for the category, since they can hold another category's values. */
export function toProviderInput(
  application: ProviderApplication,
  licensePhotoUrl: string,
  photoUrl: string,
): ProviderInput {
  return {
    category: application.category,
    name: application.name,
    phone: application.phone,
    homeService: isHomeServiceOptional(application.category) && application.homeService,
    lat: application.location.place.lat,
    lng: application.location.place.lng,
    city: application.city,
    addressText: application.addressText,
    licenseNo: application.licenseNo,
    licensePhotoUrl,
    description: application.description,
    specialties: hasSpecialties(application.category) ? application.specialties : [],
    photoUrl,
  };
}

export function toDriverInput(
  application: DriverApplication,
  licensePhotoUrl: string,
): DriverInput {
  const { type, vehicleDescription, plateNumber, city, licenseNo } = application;
  const { lat, lng } = application.location.place;
  return { type, vehicleDescription, plateNumber, lat, lng, city, licenseNo, licensePhotoUrl };
}

/** True when an edit changes something that an admin approved. It only decides whether to warn. */
export function hasNewCredentials(saved: Application, edited: Application): boolean {
  const getLicensedActivity = (application: Application): string =>
    application.role === 'provider' ? application.category : application.type;
  return (
    getLicensedActivity(saved) !== getLicensedActivity(edited) ||
    saved.licenseNo !== edited.licenseNo ||
    'file' in edited.licensePhoto
  );
}
