import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApplicationDraft, emptyDraft } from '../../components/application/applicationSchema';
import { ApplicationWizard } from '../../components/application/ApplicationWizard';
import { RegistrationStepper } from '../../components/application/RegistrationStepper';
import { AccountFields, RoleField } from '../../components/auth/AccountFields';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { useRegistration } from '../../components/auth/useRegistration';
import { Button, ErrorNotice } from '../../components/common';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ScreenProps } from '../../routes/types';
import { useAppSelector } from '../../store';

/** One form for a client; for a provider or a driver, the first step before the application. */
export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const { accountForm, stage, setStage, registerAccount, isSubmitting, isPhoneTaken, error } =
    useRegistration();
  const unsentApplication = useAppSelector(state => state.registration.unsentApplication);
  // unsentApplication lacks the fields of the other role, which the user can still choose.
  const [draft, setDraft] = useState<ApplicationDraft>({ ...emptyDraft, ...unsentApplication });
  const role = accountForm.watch('role');
  const hasTypedText = Object.keys(accountForm.formState.dirtyFields).some(name => name !== 'role');
  useDiscardConfirmation(hasTypedText && stage === 'account');

  if (role !== 'client' && stage === 'application') {
    return (
      <ApplicationWizard
        hasUnsavedChanges
        role={role}
        draft={{ phone: accountForm.getValues('phone'), ...draft }}
        submitLabel={t('auth.register.submit')}
        isSubmitting={isSubmitting}
        error={error}
        onDraftChange={setDraft}
        onExit={() => setStage('account')}
        onSubmit={registerAccount}
      />
    );
  }
  const submitForm = accountForm.handleSubmit(() =>
    role === 'client' ? registerAccount(null) : setStage('application'),
  );
  return (
    <AuthLayout
      title={t('auth.register.title')}
      subtitle={t('auth.register.subtitle')}
      footer={
        <Button
          isCompact
          variant="text"
          icon={ShieldCheck}
          label={t('auth.register.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      }
    >
      <RoleField form={accountForm} />
      {role !== 'client' && <RegistrationStepper role={role} currentIndex={0} />}
      <AccountFields form={accountForm} />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        label={t(role === 'client' ? 'auth.register.submit' : 'common.next')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      {isPhoneTaken && (
        <Button
          variant="outline"
          label={t('auth.signIn.action')}
          onPress={() => navigation.replace('SignIn', { phone: accountForm.getValues('phone') })}
        />
      )}
    </AuthLayout>
  );
}
