import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAndroidBack } from './useAndroidBack';

export interface Steps<Step> {
  current: Step;
  index: number;
  /** Passes over the steps that satisfy isAnswered, unless the user has already been to or past them. */
  goForward(isAnswered: (step: Step) => boolean): void;
  /** Goes one step back, or leaves the screen from the first step. */
  goBack(): void;
  goTo(step: Step): void;
}

/** The position in a stepper, which starts at the first unanswered step. The last step is never answered. */
export function useSteps<Step>(
  steps: readonly Step[],
  isInitiallyAnswered: (step: Step) => boolean,
): Steps<Step> {
  const navigation = useNavigation();
  const [index, setIndex] = useState(() => steps.findIndex(step => !isInitiallyAnswered(step)));
  const [furthestIndex, setFurthestIndex] = useState(index);
  const goBack = (): void => (index > 0 ? setIndex(index - 1) : navigation.goBack());
  useAndroidBack(useIsFocused() && index > 0, goBack);
  return {
    current: steps[index],
    index,
    goBack,
    goForward(isAnswered) {
      const nextIndex = steps.findIndex(
        (step, stepIndex) => stepIndex > index && (stepIndex <= furthestIndex || !isAnswered(step)),
      );
      setIndex(nextIndex);
      setFurthestIndex(Math.max(furthestIndex, nextIndex));
    },
    goTo: step => setIndex(steps.indexOf(step)),
  };
}
