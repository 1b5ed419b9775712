import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutFields } from '../../components/application/AboutFields';
import { ApplicationEditor, FormSection } from '../../components/application/ApplicationEditor';
import { toProviderApplication } from '../../components/application/applicationMapping';
import { BusinessFields } from '../../components/application/BusinessFields';
import { ProviderAddressFields } from '../../components/application/PositionFields';
import { useGetMyProvider } from '../../services/api';

export function EditProviderScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetMyProvider({ query: { select: toProviderApplication } });
  return (
    <ApplicationEditor title={t('profile.menu.EditProvider')} query={query}>
      <FormSection title={t('auth.step.business')}>
        <BusinessFields />
      </FormSection>
      <FormSection title={t('auth.edit.about')}>
        <AboutFields />
      </FormSection>
      <FormSection title={t('auth.stepTitle.location')}>
        <ProviderAddressFields />
      </FormSection>
    </ApplicationEditor>
  );
}
