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
        renderItem={({ item: library, index }) => (
          <CardSlice first={index === 0} last={index === libraries.length - 1}>
            <LibraryRow {...library} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

/** Opens the licence text, unless the package ships none. */
function LibraryRow({ name, licence, paragraphs }: (typeof licences.libraries)[number]) {
  if (paragraphs.length === 0) return <Row title={name} detail={licence} />;
  const openLicence = () =>
    router.navigate({ pathname: '/settings/about/licence', params: { name } });
  return <Row title={name} detail={licence} chevron onPress={openLicence} />;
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
