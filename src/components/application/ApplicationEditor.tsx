import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Header,
  Notice,
  QueryContent,
  type QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Stack,
} from '../common';
import type { Application } from './applicationSchema';
import { LicenseFields } from './LicenseFields';
import { RejectionNotice } from './RejectionNotice';
import { useApplicationEditor } from './useApplicationEditor';

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card>{children}</Card>
    </>
  );
}

interface ApplicationEditorProps {
  title: string;
  query: QueryState<Application>;
  /** The role's own FormSections. The license section follows them, or precedes them after a rejection. */
  children: ReactNode;
}

/** The screen that edits a provider's or a driver's saved application. */
export function ApplicationEditor(props: ApplicationEditorProps): ReactElement {
  const { title, query } = props;
  if (query.data) {
    return <EditorForm {...props} saved={query.data} />;
  }
  return (
    <Screen header={<Header title={title} />} query={query}>
      <QueryContent query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock $height={16} $width="30%" />
      <Card>
        {Array.from({ length: 4 }, (_, index) => (
          <Stack key={index} $gap={8}>
            <SkeletonBlock $height={14} $width="40%" />
            <SkeletonBlock $height={50} />
          </Stack>
        ))}
      </Card>
    </Skeleton>
  );
}

function EditorForm({
  title,
  query,
  saved,
  children,
}: ApplicationEditorProps & { saved: Application }): ReactElement {
  const { t } = useTranslation();
  const { form, status, submitForm, isSaving, error } = useApplicationEditor(saved);
  const footer = (
    <>
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        label={t(status === 'rejected' ? 'auth.application.resubmit' : 'common.save')}
        isBusy={isSaving}
        onPress={submitForm}
      />
    </>
  );
  const licenseSection = (
    <FormSection title={t('auth.step.license')}>
      {status === 'verified' && (
        <Notice tone="waiting" message={t(`auth.edit.approvalNotice.${saved.role}`)} />
      )}
      <LicenseFields />
    </FormSection>
  );
  return (
    <Screen header={<Header title={title} />} query={query} footer={footer}>
      <RejectionNotice />
      <FormProvider {...form}>
        {status === 'rejected' && licenseSection}
        {children}
        {status !== 'rejected' && licenseSection}
      </FormProvider>
    </Screen>
  );
}
