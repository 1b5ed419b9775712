import { AccountScreen } from '../../screens/profile/AccountScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { PrivacyScreen } from '../../screens/profile/PrivacyScreen';
import type { ScreenGroup } from '../types';

export type ProfileParams = {
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const profileScreens: ScreenGroup<ProfileParams> = {
  Account: AccountScreen,
  DeleteAccount: DeleteAccountScreen,
  Privacy: PrivacyScreen,
};
