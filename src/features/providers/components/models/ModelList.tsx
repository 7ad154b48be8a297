import type { ModelRef } from '@consort/engine/transcript';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FaultBanner } from '@/features/access';
import { EmptyState, Loading, NoMatches, SearchField, SectionTitle, SheetList, space } from '@/ui';

import type { ModelSource } from '../../hooks/use-own-models';
import { pickerRows } from '../../model/picker-rows';
import { ModelRow } from './ModelRow';
import { ProviderFilter } from './ProviderFilter';

interface Props {
  source: ModelSource;
  value: ModelRef | null;
  onChoose: (model: ModelRef) => unknown;
  onAdjust?: (model: ModelRef) => unknown;
}

export function ModelList({ source, value, onChoose, onAdjust }: Props) {
  const { t } = useTranslation('providers');
  const [query, setQuery] = useState('');
  const [selectedProvider, setSelectedProvider] = useState<string | null>(null);
  const providers = [...new Set(source.models.map(({ provider }) => provider))];
  const models = source.models.filter(
    ({ provider }) => !selectedProvider || provider === selectedProvider,
  );
  return (
    <SheetList
      pinned={
        source.models.length > 0 && (
          <>
            <SearchField label={t('picker.search')} onSearch={setQuery} />
            {providers.length > 1 && (
              <ProviderFilter
                providers={providers}
                value={selectedProvider}
                onChange={setSelectedProvider}
              />
            )}
          </>
        )
      }
      data={pickerRows(models, query, value)}
      renderItem={({ item }) =>
        'heading' in item ? (
          <View style={styles.heading}>
            <SectionTitle inList>{item.heading}</SectionTitle>
          </View>
        ) : (
          <ModelRow
            model={item.model}
            chosen={item.chosen}
            onChoose={onChoose}
            onAdjust={item.chosen ? onAdjust : undefined}
          />
        )
      }
      ListHeaderComponent={
        <>
          {source.failures.map(({ remedy, ...failure }, index) => (
            <View key={index} style={styles.failure}>
              <FaultBanner {...failure} actions={[remedy]} />
            </View>
          ))}
        </>
      }
      ListEmptyComponent={<NoModels {...source} />}
      ListFooterComponent={source.loading ? <Loading label={t('picker.loading')} /> : null}
    />
  );
}

function NoModels({ models, loading, failures, whenEmpty }: ModelSource) {
  const { t } = useTranslation('providers');
  if (models.length > 0) return <NoMatches />;
  if (loading || failures.length > 0) return null;
  return <EmptyState icon={Sparkles} title={t('picker.empty')} {...whenEmpty} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md },
  failure: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
