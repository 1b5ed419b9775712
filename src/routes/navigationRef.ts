import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './types';

/** Navigates from outside a screen, as a pressed notification does. */
export const navigationRef = createNavigationContainerRef<StackParams>();
