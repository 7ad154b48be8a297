import { BUILT_IN_PLACEHOLDERS } from '@consort/engine/jobs';
import Braces from 'lucide-react-native/icons/braces';
import { useRef, type ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, showMenu, TextField } from '@/ui';

import type { JobFormValues } from '../../model/editor/job-form';

interface Props extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A text field with a menu that inserts a placeholder at the selection, or else at the end. */
export function PlaceholderField(props: Props) {
  const { label, value, onChangeText } = props;
  const { t } = useTranslation('jobs');
  const { getValues } = useFormContext<JobFormValues>();
  const selection = useRef<{ start: number; end: number }>(null);

  function createMenuItem(name: string, detail: string) {
    const placeholder = `{{${name}}}`;
    const insertPlaceholder = () => {
      const { start, end } = selection.current ?? { start: value.length, end: value.length };
      selection.current = null;
      onChangeText(value.slice(0, start) + placeholder + value.slice(end));
    };
    return { label: placeholder, detail, onPress: insertPlaceholder };
  }

  function showPlaceholders() {
    const inputNames = getValues('inputs').map(({ name }) => name.trim());
    showMenu({
      title: t('placeholder.title'),
      subtitle: t('placeholder.subtitle'),
      items: [
        ...BUILT_IN_PLACEHOLDERS.map((name) => createMenuItem(name, t(`placeholder.${name}`))),
        ...inputNames.filter(Boolean).map((name) => createMenuItem(name, t('placeholder.input'))),
      ],
    });
  }

  return (
    <TextField
      {...props}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
      }}
      accessory={
        <IconButton
          icon={Braces}
          size={16}
          label={t('placeholder.insertInto', { label })}
          onPress={showPlaceholders}
          style={styles.accessory}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ accessory: { alignSelf: 'flex-end', margin: 2 } });
