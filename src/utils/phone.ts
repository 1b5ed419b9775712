import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_REGION = 'ET';

/** Checks only the length; the server decides whether the number is valid. */
export function isPossiblePhone(text: string): boolean {
  return parsePhoneNumberFromString(text, DEFAULT_REGION)?.isPossible() ?? false;
}

/** Returns "091 123 4567" for an Ethiopian number and the international form for any other. */
export function formatPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone, DEFAULT_REGION);
  if (!parsed) {
    return phone;
  }
  return parsed.country === DEFAULT_REGION ? parsed.formatNational() : parsed.formatInternational();
}
