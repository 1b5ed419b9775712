import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useUser } from '../../contexts/UserContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useZodForm } from '../../hooks/useZodForm';
import type { VerificationStatus } from '../../services/api';
import { hasNewCredentials } from './applicationMapping';
import { type Application, applicationSchema } from './applicationSchema';
import { useSaveApplication } from './useSaveApplication';

interface ApplicationEditorState {
  form: UseFormReturn<Application, unknown, Application>;
  status: VerificationStatus | undefined;
  submitForm(): void;
  isSaving: boolean;
  error: unknown;
}

/** Edits a saved application, asks before a change that needs approval again, and closes the screen when saved. */
export function useApplicationEditor(saved: Application): ApplicationEditorState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showToast } = useAlerts();
  const status = useUser()[saved.role]?.status;
  const form = useZodForm(applicationSchema, saved);
  const { mutate, isPending, isSuccess, error } = useSaveApplication();
  useDiscardConfirmation(form.formState.isDirty && !isSuccess);

  // The form opens on cached data. A newer response fills the fields that the user has not changed.
  const { reset } = form;
  useEffect(() => reset(saved, { keepDirtyValues: true }), [reset, saved]);

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  const confirmApproval = (): Promise<boolean> =>
    confirm({
      title: t('auth.edit.approvalTitle'),
      message: t(`auth.edit.approvalNotice.${saved.role}`),
      confirmLabel: t('auth.edit.approvalConfirm'),
    });

  const submitForm = form.handleSubmit(async edited => {
    const needsApproval = status === 'verified' && hasNewCredentials(saved, edited);
    if (!needsApproval || (await confirmApproval())) {
      mutate(edited, { onSuccess: () => showToast(t('common.saved')) });
    }
  });

  return { form, status, submitForm, isSaving: isPending, error };
}
