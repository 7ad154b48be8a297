import { DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SidePaneContext, useTwoPanes } from '@/hooks/use-panes';
import { hairline, makeStyles, useColors, useScheme } from '@/ui';

import { sectionOf } from '../model/sections';
import { SectionList } from './SectionList';
import { TabBar } from './TabBar';

/** The one stack of screens, with the present tab's list beside it where there is room. */
export function Panes() {
  const styles = useStyles();
  const background = useColors().page;
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [background, dark],
  );
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.panes}>
      {useTwoPanes() && <SidePane />}
      <View style={styles.fill}>
        <ThemeProvider value={theme}>
          <Stack screenOptions={{ headerShown: false }} />
        </ThemeProvider>
      </View>
    </SafeAreaView>
  );
}

function SidePane() {
  const styles = useStyles();
  const section = sectionOf(usePathname());
  return (
    <View style={styles.side}>
      <SidePaneContext value>
        <SectionList section={section} />
      </SidePaneContext>
      <TabBar />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: { width: 360, borderRightWidth: hairline, borderColor: colors.border },
  fill: { flex: 1 },
}));
