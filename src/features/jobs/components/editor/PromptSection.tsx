import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row, Section } from '@/ui';

import { getErrorMessage, type FormError } from '../../model/editor/form-errors';
import type { JobFormValues } from '../../model/editor/job-form';
import { PlaceholderField } from './PlaceholderField';

const SUGGESTION_PAGE_SIZE = 5;

interface Props {
  /** Texts from the source chat that the user may append to the prompt. */
  suggestions?: string[];
  errors: FormError[];
}

export function PromptSection({ suggestions = [], errors }: Props) {
  const { t } = useTranslation('jobs');
  const { value: prompt, onChange } = useController<JobFormValues, 'prompt'>({
    name: 'prompt',
  }).field;
  const [unusedSuggestions, setUnusedSuggestions] = useState(suggestions);
  const [visibleCount, setVisibleCount] = useState(SUGGESTION_PAGE_SIZE);

  function appendSuggestion(text: string) {
    onChange(`${prompt}\n\n${text}`.trim());
    setUnusedSuggestions(unusedSuggestions.filter((suggestion) => suggestion !== text));
  }

  return (
    <>
      <PlaceholderField
        multiline
        label={t('editor.prompt')}
        placeholder={t('editor.promptPlaceholder')}
        hint={t('editor.promptHint', { example: '{{today}}' })}
        error={getErrorMessage(errors, 'prompt')}
        value={prompt}
        onChangeText={onChange}
      />
      {unusedSuggestions.length > 0 && (
        <Section title={t('editor.suggestions')} hint={t('editor.suggestionsHint')}>
          {unusedSuggestions.slice(0, visibleCount).map((text) => (
            <Row
              key={text}
              icon={Plus}
              title={text}
              lines={2}
              onPress={() => appendSuggestion(text)}
            />
          ))}
          {unusedSuggestions.length > visibleCount && (
            <Row
              title={t('editor.moreSuggestions')}
              onPress={() => setVisibleCount(visibleCount + SUGGESTION_PAGE_SIZE)}
            />
          )}
        </Section>
      )}
    </>
  );
}
