import { SlotEditorScreen } from '../../screens/schedule/SlotEditorScreen';
import type { ScreenGroup } from '../types';

export type ScheduleParams = {
  SlotEditor: undefined;
};

export const scheduleScreens: ScreenGroup<ScheduleParams> = {
  SlotEditor: SlotEditorScreen,
};
