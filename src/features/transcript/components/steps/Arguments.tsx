import type { Step } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, Text } from '@/ui';

import { getArguments } from '../../model/steps';
import { PlainText } from '../PlainText';

/** When a name and its value are longer than this together, the value starts on a new line. */
const MAX_INLINE_LENGTH = 32;

export function Arguments({ step, whole }: { step: Step; whole?: boolean }) {
  const { t } = useTranslation('transcript');
  const values = getArguments(step.input);
  if (values.length === 0) {
    return (
      <Text variant="label" tone="muted">
        {t('step.noArguments')}
      </Text>
    );
  }
  return values.map(({ name, text, structured }) => (
    <View
      key={name}
      style={!structured && name.length + text.length <= MAX_INLINE_LENGTH && styles.inline}
    >
      {!!name && (
        <Text variant="label" tone="muted" style={styles.name}>
          {name}
        </Text>
      )}
      <PlainText text={text} variant={structured ? 'code' : 'label'} whole={whole} />
    </View>
  ));
}

const styles = StyleSheet.create({
  name: { minWidth: 56 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
