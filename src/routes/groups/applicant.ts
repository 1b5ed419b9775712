import { ApplicationScreen } from '../../screens/application/ApplicationScreen';
import type { ScreenGroup } from '../types';

export type ApplicantParams = {
  Application: undefined;
};

export const applicantScreens: ScreenGroup<ApplicantParams> = {
  Application: ApplicationScreen,
};
