import { EditDriverScreen } from '../../screens/application/EditDriverScreen';
import { EditProviderScreen } from '../../screens/application/EditProviderScreen';
import type { ScreenGroup } from '../types';

export type BusinessProfileParams = {
  EditProvider: undefined;
  EditDriver: undefined;
};

export const businessProfileScreens: ScreenGroup<BusinessProfileParams> = {
  EditProvider: EditProviderScreen,
  EditDriver: EditDriverScreen,
};
