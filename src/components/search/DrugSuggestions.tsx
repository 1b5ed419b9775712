import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  Button,
  contentStyle,
  type LabeledAction,
  MenuRow,
  Notice,
  Row,
  TitleBlock,
} from '../common';

interface DrugSuggestionsProps {
  /** The text that matched no name. */
  text: string;
  suggestions: string[];
  /** Searches a larger or another area for text, which may be spelled correctly. */
  widenAction: LabeledAction;
  onSelect(suggestion: string): void;
}

/** Similar names can be different drugs, so even a single suggestion waits for the user's choice. */
export function DrugSuggestions({
  text,
  suggestions,
  widenAction,
  onSelect,
}: DrugSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const title = t('search.empty.items', { text });
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
      <Row>
        <TitleBlock title={title} subtitle={t('search.drugs.suggestionTitle')} />
      </Row>
      <Notice tone="waiting" message={t('search.drugs.suggestionHint')} />
      {suggestions.map(suggestion => (
        <MenuRow
          key={suggestion}
          icon={Pill}
          title={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
      <Button variant="outline" {...widenAction} />
    </ScrollView>
  );
}
