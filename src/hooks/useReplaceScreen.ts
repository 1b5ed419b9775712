import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams } from '../routes/types';

type ReplaceScreen = <Name extends keyof StackParams>(
  name: Name,
  params: StackParams[Name],
) => void;

/**
 * Returns a function that replaces the calling stack screen, or does nothing once that screen has closed.
 * Use it after a response or an event: navigation.replace replaces whichever screen has the focus by then.
 */
export function useReplaceScreen(): ReplaceScreen {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  return useCallback(
    (name, params) => {
      const stack = navigation.getState();
      if (stack?.routes.some(({ key }) => key === routeKey)) {
        navigation.dispatch({
          ...StackActions.replace(name, params),
          source: routeKey,
          target: stack.key,
        });
      }
    },
    [navigation, routeKey],
  );
}
