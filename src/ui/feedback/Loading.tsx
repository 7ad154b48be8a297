import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { space } from '../theme/tokens';
import { Spinner } from './Spinner';

export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.loading}>
      <Spinner size={20} />
      <Text variant="label" tone="muted" centered>
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ loading: { alignItems: 'center', gap: space.md, padding: 48 } });
