import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLanguage } from '../../hooks/useLanguage';
import type { Language } from '../../services/api';
import { useAppDispatch } from '../../store';
import { preferencesChanged } from '../../store/preferencesSlice';
import { languageNames } from '../../translations';
import { Chip, Row } from '../common';

const languages = Object.keys(languageNames) as Language[];

const ChipRow = styled(Row)<{ $isCentered?: boolean }>`
  justify-content: ${({ $isCentered }) => ($isCentered ? 'center' : 'flex-start')};
`;

/** Switches the app's language at once, and stores the choice on the device. */
export function LanguagePicker({ isCentered }: { isCentered?: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useLanguage();
  return (
    <ChipRow
      role="radiogroup"
      aria-label={t('auth.welcome.language')}
      $wrap
      $gap={8}
      $isCentered={isCentered}
    >
      {languages.map(language => (
        <Chip
          key={language}
          role="radio"
          label={languageNames[language]}
          icon={language === selectedLanguage ? Check : undefined}
          isSelected={language === selectedLanguage}
          onPress={() => dispatch(preferencesChanged({ language }))}
        />
      ))}
    </ChipRow>
  );
}
