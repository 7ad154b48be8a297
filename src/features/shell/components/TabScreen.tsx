import { useRoute } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTwoPanes } from '@/hooks/use-panes';
import { EmptyState } from '@/ui';

import { sectionOf } from '../model/sections';
import { SectionList } from './SectionList';
import { SECTION_ICONS } from './TabBar';

/** A tab's route: its list on a phone, and on a tablet the empty space beside that list. */
export function TabScreen() {
  const { t } = useTranslation('shell');
  const section = sectionOf(`/${useRoute().name}`);
  if (!useTwoPanes()) return <SectionList section={section} />;
  return (
    <View style={styles.centre}>
      <EmptyState icon={SECTION_ICONS[section]} title={t(`nothingOpen.${section}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
