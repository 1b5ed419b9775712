import { SuspendedScreen } from '../../screens/profile/SuspendedScreen';
import type { ScreenGroup } from '../types';

export type SuspensionParams = {
  Suspended: undefined;
};

export const suspensionScreens: ScreenGroup<SuspensionParams> = {
  Suspended: SuspendedScreen,
};
