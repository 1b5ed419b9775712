import { ConfirmResetScreen } from '../../screens/auth/ConfirmResetScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { RequestResetScreen } from '../../screens/auth/RequestResetScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { VerifyRegistrationScreen } from '../../screens/auth/VerifyRegistrationScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { PrivacyScreen } from '../../screens/profile/PrivacyScreen';
import type { PendingRegistration } from '../../store/registrationSlice';
import type { ScreenGroup } from '../types';

export type AuthParams = {
  Welcome: undefined;
  SignIn: { phone: string } | undefined;
  RequestReset: { phone: string };
  ConfirmReset: { phone: string };
  Register: undefined;
  VerifyRegistration: PendingRegistration;
  Privacy: undefined;
};

export const authScreens: ScreenGroup<AuthParams> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  RequestReset: RequestResetScreen,
  ConfirmReset: ConfirmResetScreen,
  Register: RegisterScreen,
  VerifyRegistration: VerifyRegistrationScreen,
  Privacy: PrivacyScreen,
};
