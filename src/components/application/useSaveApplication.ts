import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useUser } from '../../contexts/UserContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useStoreUser } from '../../hooks/useStoreUser';
import {
  getGetMyDriverQueryKey,
  getGetMyProviderQueryKey,
  requestFleetLink,
  saveMyDriver,
  saveMyProvider,
  type User,
} from '../../services/api';
import { useAppDispatch } from '../../store';
import { registrationEnded } from '../../store/registrationSlice';
import { toDriverInput, toProviderInput } from './applicationMapping';
import type { Application, DriverApplication, ProviderApplication } from './applicationSchema';
import { usePhotoUpload } from './usePhotoUpload';

type SaveApplication = UseMutationResult<User, unknown, Application> & { uploadProgress: number };

/** Uploads an application's new photos, saves it and updates the stored user, whose status selects the gate. */
export function useSaveApplication(): SaveApplication {
  const dispatch = useAppDispatch();
  const user = useUser();
  const storeUser = useStoreUser();
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const { progress, uploadPhoto } = usePhotoUpload();

  async function saveProvider(application: ProviderApplication): Promise<User> {
    const licensePhotoUrl = await uploadPhoto(application.licensePhoto, 'license');
    const photoUrl = application.photo ? await uploadPhoto(application.photo, 'profile') : '';
    const provider = await saveMyProvider(toProviderInput(application, licensePhotoUrl, photoUrl));
    queryClient.setQueryData(getGetMyProviderQueryKey(), provider);
    const { id, name, category, status } = provider;
    return { ...user, provider: { id, name, category, status } };
  }

  async function saveDriver(application: DriverApplication): Promise<User> {
    const licensePhotoUrl = await uploadPhoto(application.licensePhoto, 'license');
    let driver = await saveMyDriver(toDriverInput(application, licensePhotoUrl));
    if (application.fleetOperator) {
      driver = await requestFleetLink({ providerId: application.fleetOperator.id });
    }
    queryClient.setQueryData(getGetMyDriverQueryKey(), driver);
    const { id, type, status } = driver;
    return { ...user, driver: { id, type, status } };
  }

  const mutation = useMutation<User, unknown, Application>({
    mutationFn: application =>
      application.role === 'provider' ? saveProvider(application) : saveDriver(application),
    async onSuccess(savedUser) {
      await storeUser(savedUser);
      dispatch(registrationEnded());
      void invalidatePaths(['/me', '/providers']);
    },
  });
  return { ...mutation, uploadProgress: progress };
}
