import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlerts } from '../../contexts/AlertContext';
import { colors, spacing } from '../../styles/theme';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextBoxProps {
  /** Also the accessible label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ onChangeText, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useAlerts();

  function handleChangeText(text: string): void {
    const characters = [...text];
    if (characters.length > MAX_SEARCH_LENGTH) {
      showToast(t('common.validation.tooLong', { limit: MAX_SEARCH_LENGTH }), 'error');
    }
    onChangeText(characters.slice(0, MAX_SEARCH_LENGTH).join(''));
  }

  return (
    <TextBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      // The keyboard must not turn one drug's name into another's.
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={handleChangeText}
      leading={<Search size={18} color={colors.textSecondary} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

/** A SearchField for a Header's children. Its own children, such as filters, go under the field. */
export function HeaderSearchField({ children, ...props }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.inHeader}>
      <SearchField fill="background" {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inHeader: { gap: 8, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
