import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useZodForm } from '../../hooks/useZodForm';
import { AuthLayout } from '../auth/AuthLayout';
import { Button, ErrorNotice } from '../common';
import { type Application, type ApplicationDraft, applicationSchema } from './applicationSchema';
import { stepsByRole } from './applicationSteps';
import { RegistrationStepper } from './RegistrationStepper';

interface ApplicationWizardProps {
  role: Application['role'];
  /** The parent owns the draft, so that it outlives a return to the account step. */
  draft: ApplicationDraft;
  onDraftChange(draft: ApplicationDraft): void;
  /** True when the parent holds typed values, so that leaving the screen must ask first. */
  hasUnsavedChanges: boolean;
  /** Called on going back from the first step. */
  onExit(): void;
  onSubmit(application: Application): void;
  submitLabel: string;
  isSubmitting?: boolean;
  error?: unknown;
}

/** Collects a first application, one group of fields per step. */
export function ApplicationWizard(props: ApplicationWizardProps): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  // The key gives each step its own form and scroll position.
  return <StepForm key={stepIndex} {...props} stepIndex={stepIndex} onStepChange={setStepIndex} />;
}

interface StepFormProps extends ApplicationWizardProps {
  stepIndex: number;
  onStepChange(stepIndex: number): void;
}

function StepForm({ role, draft, stepIndex, ...props }: StepFormProps): ReactElement {
  const { t } = useTranslation();
  const { name, schema, Fields } = stepsByRole[role][stepIndex];
  const isLastStep = stepIndex === stepsByRole[role].length - 1;
  const form = useZodForm(schema, draft);
  const isStepChanged = Object.keys(form.formState.dirtyFields).length > 0;
  useDiscardConfirmation(props.hasUnsavedChanges || isStepChanged);

  const goForward = form.handleSubmit(values => {
    const nextDraft = { ...draft, ...values };
    props.onDraftChange(nextDraft);
    if (isLastStep) {
      props.onSubmit(applicationSchema.parse({ ...nextDraft, role }));
    } else {
      props.onStepChange(stepIndex + 1);
    }
  });

  function goBack(): void {
    if (isStepChanged) {
      props.onDraftChange(form.getValues());
    }
    if (stepIndex === 0) {
      props.onExit();
    } else {
      props.onStepChange(stepIndex - 1);
    }
  }
  useAndroidBack(useIsFocused(), goBack);

  return (
    <AuthLayout
      title={t(`auth.stepTitle.${name}`)}
      subtitle={t(`auth.stepHint.${name}`)}
      onBack={goBack}
    >
      <RegistrationStepper role={role} currentIndex={stepIndex + 1} />
      <FormProvider {...form}>
        <Fields />
      </FormProvider>
      {isLastStep && <ErrorNotice error={props.error} onRetry={goForward} />}
      <Button
        label={isLastStep ? props.submitLabel : t('common.next')}
        isBusy={props.isSubmitting}
        onPress={goForward}
      />
    </AuthLayout>
  );
}
