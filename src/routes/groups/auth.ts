import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { ScreenGroup } from '../types';

export type AuthParams = {
  Welcome: undefined;
  SignIn: undefined;
  Register: undefined;
};

export const authScreens: ScreenGroup<AuthParams> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Register: RegisterScreen,
};
