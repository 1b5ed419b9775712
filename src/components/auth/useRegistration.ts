import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useZodForm } from '../../hooks/useZodForm';
import { type ApiError, hasErrorCode, useRegister } from '../../services/api';
import { useAppDispatch, useAppSelector } from '../../store';
import { registrationStarted } from '../../store/registrationSlice';
import { getErrorMessage } from '../../utils/errorMessage';
import type { Application } from '../application/applicationSchema';
import { type AccountForm, accountSchema, type AccountValues } from './AccountFields';

type Stage = 'account' | 'application';

interface RegistrationFlow {
  accountForm: AccountForm;
  stage: Stage;
  setStage(stage: Stage): void;
  /** Requests the code and opens its screen. The application stays on the device until verification. */
  registerAccount(application: Application | null): void;
  isSubmitting: boolean;
  isPhoneTaken: boolean;
  /** A failure that belongs to no field of accountForm. */
  error: ApiError | null;
}

function findAccountField(error: ApiError | null): keyof AccountValues | undefined {
  return accountSchema.keyof().options.find(name => name === error?.details.field);
}

export function useRegistration(): RegistrationFlow {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [stage, setStage] = useState<Stage>('account');
  const storedRegistration = useAppSelector(state => state.registration);
  const accountForm = useZodForm(accountSchema, {
    role: storedRegistration.unsentApplication?.role ?? 'client',
    fullName: '',
    phone: storedRegistration.pending?.phone ?? '',
    email: storedRegistration.pending?.email ?? '',
    password: '',
  });
  const { mutate, isPending, error } = useRegister();

  function showFieldError(failure: ApiError): void {
    const field = findAccountField(failure);
    if (field) {
      setStage('account');
      accountForm.setError(field, { message: getErrorMessage(failure) });
    }
  }

  function registerAccount(application: Application | null): void {
    const account = accountSchema.parse(accountForm.getValues());
    mutate(
      { data: { ...account, language } },
      {
        onError: showFieldError,
        onSuccess({ registrationId }) {
          const { phone, email } = account;
          const pending = { registrationId, phone, email, sentAt: Date.now() };
          dispatch(registrationStarted({ pending, unsentApplication: application }));
          navigation.navigate('VerifyRegistration', pending);
          // A user who returns from the code screen wants to correct the email address.
          setStage('account');
        },
      },
    );
  }

  return {
    accountForm,
    stage,
    setStage,
    registerAccount,
    isSubmitting: isPending,
    isPhoneTaken: hasErrorCode(error, 'phone_taken'),
    error: findAccountField(error) ? null : error,
  };
}
