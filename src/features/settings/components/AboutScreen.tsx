import Constants from 'expo-constants';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Card, hairline, makeStyles, Page, radius, Row, Screen, Section, space, Text } from '@/ui';

import appIcon from '../../../../assets/icon.png';

const PRIVACY_STATEMENTS = [
  ['collects', EyeOff],
  ['stores', Smartphone],
  ['secrets', KeyRound],
  ['contacts', Send],
] as const;

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  return (
    <Screen title={t('about.title')}>
      <Page>
        <View style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <Text variant="heading">Consort</Text>
          <Text variant="label" tone="muted" selectable>
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Section title={t('privacy.title')}>
          {PRIVACY_STATEMENTS.map(([name, icon]) => (
            <Row
              key={name}
              icon={icon}
              title={t(`privacy.${name}`)}
              detail={t(`privacy.${name}Detail`)}
              style={styles.statement}
            />
          ))}
        </Section>
        <Card>
          <Row
            icon={Scale}
            title={t('licences')}
            chevron
            onPress={() => router.navigate('/settings/about/licences')}
          />
        </Card>
      </Page>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  identity: { alignItems: 'center' },
  icon: {
    width: 72,
    height: 72,
    marginBottom: space.md,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
  },
  statement: { alignItems: 'flex-start' },
}));
