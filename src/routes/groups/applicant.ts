import { ApplicationFormScreen } from '../../screens/application/ApplicationFormScreen';
import { ApplicationScreen } from '../../screens/application/ApplicationScreen';
import type { ScreenGroup } from '../types';

export type ApplicantParams = {
  Application: undefined;
  ApplicationForm: undefined;
};

export const applicantScreens: ScreenGroup<ApplicantParams> = {
  Application: ApplicationScreen,
  ApplicationForm: ApplicationFormScreen,
};
