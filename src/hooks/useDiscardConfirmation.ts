import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Returns a function that asks whether to discard what the user typed. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the user goes back from unsaved changes. replace, reset and popTo pass without a question. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type) || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });
}
