import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, ErrorNotice, FormTextField } from '../../components/common';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/types';
import { useLogin } from '../../services/api';
import { loginBody } from '../../services/api/generated/validation';
import { phoneSchema } from '../../utils/validation';

const formSchema = loginBody.extend({ phone: phoneSchema });

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useRuntime();
  const { control, handleSubmit, getValues, setFocus } = useZodForm(formSchema, {
    phone: route.params?.phone ?? '',
    password: '',
  });
  const login = useLogin({ mutation: { onSuccess: signIn } });
  const submitForm = handleSubmit(data => login.mutate({ data }));
  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      footer={
        <Button
          variant="text"
          label={t('auth.signIn.register')}
          onPress={() => navigation.replace('Register')}
        />
      }
    >
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('common.phone')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        kind="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={login.isPending ? undefined : () => submitForm()}
      />
      <ErrorNotice error={login.error} onRetry={submitForm} />
      <Button label={t('auth.signIn.action')} isBusy={login.isPending} onPress={submitForm} />
      <Button
        isCompact
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('RequestReset', { phone: getValues('phone') })}
      />
    </AuthLayout>
  );
}
