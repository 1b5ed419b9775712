import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../hooks/useZodForm';
import { saveMyProviderBody } from '../../services/api/generated/validation';
import { withTrim } from '../../utils/validation';
import { Button, Card, FormTextField } from '../common';

const citySchema = z.object({ city: withTrim(saveMyProviderBody.shape.city) });

export function CityForm({ onSubmit }: { onSubmit(city: string): void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(citySchema, { city: '' });
  const submit = form.handleSubmit(({ city }) => onSubmit(city));
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="city"
        label={t('search.origin.city')}
        hint={t('search.origin.cityHint')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => submit()}
      />
      <Button isCompact label={t('search.origin.useCity')} onPress={submit} />
    </Card>
  );
}
