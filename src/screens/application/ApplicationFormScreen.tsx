import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApplicationDraft, emptyDraft } from '../../components/application/applicationSchema';
import { ApplicationWizard } from '../../components/application/ApplicationWizard';
import { useUser } from '../../contexts/UserContext';
import type { ScreenProps } from '../../routes/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { applicationCompleted } from '../../store/registrationSlice';
import { formatPhone } from '../../utils/phone';

/** Completes or corrects a first application after verification. The Application screen sends it. */
export function ApplicationFormScreen({
  navigation,
}: ScreenProps<'ApplicationForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const unsentApplication = useAppSelector(state => state.registration.unsentApplication);
  const [editedDraft, setEditedDraft] = useState<ApplicationDraft | null>(null);
  return (
    <ApplicationWizard
      role={user.role === 'driver' ? 'driver' : 'provider'}
      draft={editedDraft ?? unsentApplication ?? { ...emptyDraft, phone: formatPhone(user.phone) }}
      hasUnsavedChanges={editedDraft !== null}
      submitLabel={t('auth.application.submit')}
      onDraftChange={setEditedDraft}
      onExit={navigation.goBack}
      onSubmit={application => {
        dispatch(applicationCompleted(application));
        navigation.popTo('Application');
      }}
    />
  );
}
