import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Field, Row, TextBox } from '../../components/common';
import type { AmbulanceFormControl } from './ambulanceForm';

const COMMON_CONDITIONS = ['labour', 'injury', 'breathing', 'transfer'] as const;
const SEPARATOR = ', ';

/** Free text, with chips that add or remove a common condition and keep what the user typed. */
export function ConditionField({ control }: { control: AmbulanceFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'patientCondition' });
  const phrases = field.value.split(SEPARATOR).filter(Boolean);

  function togglePhrase(phrase: string): void {
    const nextPhrases = phrases.includes(phrase)
      ? phrases.filter(other => other !== phrase)
      : [phrase, ...phrases];
    field.onChange(nextPhrases.join(SEPARATOR));
  }

  return (
    <Field label={t('ride.ambulance.condition')} error={fieldState.error?.message}>
      <Row $wrap $gap={6}>
        {COMMON_CONDITIONS.map(condition => {
          const phrase = t(`ride.ambulance.conditions.${condition}`);
          return (
            <Chip
              key={condition}
              label={phrase}
              isSelected={phrases.includes(phrase)}
              onPress={() => togglePhrase(phrase)}
            />
          );
        })}
      </Row>
      <TextBox
        ref={field.ref}
        aria-label={t('ride.ambulance.condition')}
        placeholder={t('ride.ambulance.conditionExample')}
        hasError={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
      />
    </Field>
  );
}
