import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useListFamilyMembers } from '../../services/api';
import { spacing } from '../../styles/theme';
import { Chip, Row } from '../common';

interface PatientChipsProps {
  /** Undefined selects the user. */
  patientId?: string;
  onChange(patientId?: string): void;
}

/** Renders nothing for a user without family members. */
export function PatientChips({ patientId, onChange }: PatientChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const familyMembers = useListFamilyMembers().data?.items ?? [];
  if (familyMembers.length === 0) {
    return null;
  }
  const patients = [{ id: undefined, name: t('message.records.self') }, ...familyMembers];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row
        role="radiogroup"
        aria-label={t('message.records.patient')}
        $gap={8}
        style={styles.chips}
      >
        {patients.map(({ id, name }) => (
          <Chip
            key={id ?? 'self'}
            role="radio"
            label={name}
            isSelected={id === patientId}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
