import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CardSlice, List, Page, Row, Screen, Text } from '@/ui';

import licences from '../model/licences.json';

export function LicencesScreen() {
  const { t } = useTranslation('settings');
  const { libraries } = licences;
  return (
    <Screen title={t('licences')}>
      <List
        data={libraries}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, licence }, index }) => (
          <CardSlice first={index === 0} last={index === libraries.length - 1}>
            <Row
              title={name}
              value={licence}
              chevron
              onPress={() => router.push({ pathname: '/settings/about/licence', params: { name } })}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

export function LicenceScreen() {
  const { t } = useTranslation('settings');
  const params = useLocalSearchParams<{ name?: string }>();
  const library = licences.libraries.find(({ name }) => name === params.name);
  if (!library) return <Redirect href="/settings/about/licences" />;
  return (
    <Screen title={library.name}>
      <Page>
        <Text strong>{t('licensedUnder', { licence: library.licence })}</Text>
        <Text variant="label" selectable>
          {library.paragraphs.map((index) => licences.paragraphs[index]).join('\n\n')}
        </Text>
      </Page>
    </Screen>
  );
}
