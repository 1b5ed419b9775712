import { ApiError } from '../services/api';
import { i18n } from '../translations';
import { en } from '../translations/en';

/** Returns the text under `<area>.errors.<code>` in any area, or else the server's message. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('common.errors.internal');
  }
  const key = Object.keys(en)
    .map(area => `${area}.errors.${error.code}`)
    .find(candidate => i18n.exists(candidate));
  return key ? i18n.t(key, { defaultValue: '', replace: error.details }) : error.message;
}
