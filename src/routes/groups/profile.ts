import { AccountScreen } from '../../screens/profile/AccountScreen';
import { AddressesScreen } from '../../screens/profile/AddressesScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { FamilyMembersScreen } from '../../screens/profile/FamilyMembersScreen';
import { MyReportsScreen } from '../../screens/profile/MyReportsScreen';
import { PreferencesScreen } from '../../screens/profile/PreferencesScreen';
import { PrivacyScreen } from '../../screens/profile/PrivacyScreen';
import { MyReviewsScreen } from '../../screens/review/MyReviewsScreen';
import {
  BusinessReviewsScreen,
  ProviderReviewsScreen,
} from '../../screens/review/ProviderReviewsScreen';
import type { ScreenGroup } from '../types';

export type ProfileParams = {
  Account: undefined;
  Addresses: undefined;
  BusinessReviews: undefined;
  DeleteAccount: undefined;
  FamilyMembers: undefined;
  MyReports: undefined;
  Preferences: undefined;
  Privacy: undefined;
  MyReviews: undefined;
  ProviderReviews: { providerId: string };
};

export const profileScreens: ScreenGroup<ProfileParams> = {
  Account: AccountScreen,
  Addresses: AddressesScreen,
  BusinessReviews: BusinessReviewsScreen,
  DeleteAccount: DeleteAccountScreen,
  FamilyMembers: FamilyMembersScreen,
  MyReports: MyReportsScreen,
  Preferences: PreferencesScreen,
  Privacy: PrivacyScreen,
  MyReviews: MyReviewsScreen,
  ProviderReviews: ProviderReviewsScreen,
};
