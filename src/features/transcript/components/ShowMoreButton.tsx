import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, space } from '@/ui';

import { FoldsContext } from '../hooks/use-fold';

export function ShowMoreButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('transcript');
  const { onToggle } = use(FoldsContext);

  function handlePress() {
    // Otherwise a thread that follows its end would scroll past the revealed content.
    onToggle();
    onPress();
  }

  return <Button compact label={t('showMore')} onPress={handlePress} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginVertical: space.xs } });
