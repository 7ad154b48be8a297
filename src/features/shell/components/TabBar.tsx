import { router, usePathname } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NewRunsDot } from '@/features/jobs';
import { dismissScreens } from '@/hooks/dismiss-screens';
import { hairline, Icon, makeStyles, radius, space, Tappable, Text } from '@/ui';

import { sectionOf, SECTIONS, type Section } from '../model/sections';

export const SECTION_ICONS = {
  chats: MessageCircle,
  jobs: Workflow,
  notes: NotebookText,
  settings: Settings,
};

async function openSection(section: Section) {
  if (await dismissScreens()) router.navigate(`/${section}`);
}

/** `onReselect` is called when the selected tab is pressed again. */
export function TabBar({ onReselect }: { onReselect?: () => unknown }) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const current = sectionOf(usePathname());
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {SECTIONS.map((section) => {
        const selected = section === current;
        return (
          <Tappable
            key={section}
            role="tab"
            aria-selected={selected}
            onPress={selected && onReselect ? onReselect : () => openSection(section)}
            style={styles.tab}
          >
            <View style={[styles.mark, selected && styles.selected]}>
              <Icon icon={SECTION_ICONS[section]} size={19} tone={selected ? 'inverse' : 'muted'} />
              {section === 'jobs' && !selected && <NewRunsDot />}
            </View>
            <Text
              variant="caption"
              tone={selected ? 'text' : 'muted'}
              strong={selected}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`tabs.${section}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  mark: {
    paddingHorizontal: space.lg,
    paddingVertical: 5,
    borderRadius: radius.full,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: colors.text },
}));
