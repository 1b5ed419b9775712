import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

beforeEach(() => focusManager.setFocused(true));

/** Acts as the user leaving the app or returning to it. */
export function setForeground(isForeground: boolean) {
  return act(async () => focusManager.setFocused(isForeground));
}
