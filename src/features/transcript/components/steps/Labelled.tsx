import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CopyButton, space, Text } from '@/ui';

/** A part of a step's details, under its caption. */
export function Labelled({
  label,
  copy,
  children,
}: PropsWithChildren<{ label: string; copy?: () => string }>) {
  const { t } = useTranslation('transcript');
  return (
    <View style={styles.part}>
      <View style={[styles.caption, copy && styles.withButton]}>
        <Text variant="caption" tone="muted" strong>
          {label}
        </Text>
        {copy && <CopyButton text={copy} label={t('step.copyResult')} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.xs },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  withButton: { zIndex: 1, margin: -space.md, marginLeft: 0 },
});
