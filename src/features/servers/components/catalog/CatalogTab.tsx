import type { Catalog } from '@consort/protocol';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createMatcher } from '@/services/text-search';
import { CardSlice, EmptyState, List, NoMatches, Row, SearchField, Section, space } from '@/ui';

import { useServerList } from '../../hooks/use-server-list';
import { byName, type Server } from '../../model/records';
import { ListFooter } from '../server/ListFooter';
import { ListPlaceholder } from '../server/ListPlaceholder';
import { BundleRow } from './BundleRow';

export function CatalogTab({ server }: { server: Server }) {
  const { t } = useTranslation('servers');
  const query = useServerList(server, 'catalog', (client, signal) => client.catalog(signal));
  const catalog = query.data;
  const [search, setSearch] = useState('');
  const bundles = useMemo(() => [...(catalog?.bundles ?? [])].sort(byName), [catalog]);
  const matcher = createMatcher(search);
  const matchingBundles = matcher
    ? bundles.filter(({ name, description }) => matcher.test(`${name} ${description}`))
    : bundles;
  const emptyState =
    bundles.length > 0 ? (
      <NoMatches />
    ) : (
      <EmptyState icon={PackageOpen} title={t('catalog.empty')} hint={t('catalog.emptyHint')} />
    );

  return (
    <List
      onRefresh={() => query.refetch()}
      data={matchingBundles}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === matchingBundles.length - 1}>
          <BundleRow serverId={server.id} bundle={item} />
        </CardSlice>
      )}
      ListHeaderComponent={
        bundles.length > 0 || search ? (
          <SearchField label={t('catalog.search')} onSearch={setSearch} />
        ) : null
      }
      ListHeaderComponentStyle={styles.search}
      ListEmptyComponent={catalog ? emptyState : <ListPlaceholder server={server} query={query} />}
      ListFooterComponent={
        catalog?.skipped.length && !matcher ? <SkippedBundles skipped={catalog.skipped} /> : null
      }
    />
  );
}

function SkippedBundles({ skipped }: Pick<Catalog, 'skipped'>) {
  const { t } = useTranslation('servers');
  return (
    <ListFooter>
      <Section title={t('catalog.skipped')}>
        {skipped.map(({ path, reason }, index) => (
          <Row key={index} title={path} detail={reason} />
        ))}
      </Section>
    </ListFooter>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: space.lg } });
