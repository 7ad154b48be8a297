import { router, useFocusEffect } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { modelInfoOf, modelKeyOf } from '@/features/providers';
import { Card, EmptyState, Page, Screen, Section, Segmented, Text } from '@/ui';

import { countTokens, createUsageReport } from '../model/report';
import { usageEntries } from '../store';
import { UsageChart } from './UsageChart';
import { DayUsageRow, formatCost, ModelUsageRow } from './UsageRows';

const PERIODS = ['7', '30', '90'] as const;

export function UsageScreen() {
  const { t } = useTranslation('usage');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('30');
  const [now, setNow] = useState(Date.now);
  // Rendering again on focus applies a price that the user has just entered in the model's settings.
  useFocusEffect(useCallback(() => setNow(Date.now()), []));

  const { totals, days, models } = createUsageReport(usageEntries.useAll(), {
    dayCount: Number(period),
    now,
    getPrice: (model) => modelInfoOf(model).price,
  });
  const activeDays = days.filter((day) => countTokens(day) > 0).reverse();

  return (
    <Screen
      title={t('title')}
      pinned={
        <Segmented
          label={t('period')}
          options={PERIODS.map((value) => ({ value, label: t('days', { dayCount: value }) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      {models.length === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title={t('empty.title')}
          hint={t('empty.hint')}
          actions={[{ label: t('empty.action'), onPress: () => router.navigate('/chats/new') }]}
        />
      ) : (
        <Page>
          <Card padded>
            <View>
              <Text variant="display">{t('tokens', { count: countTokens(totals) })}</Text>
              <Text tone="muted">{formatCost(totals) ?? t('noCost')}</Text>
            </View>
            <UsageChart days={days} />
          </Card>
          <Section title={t('byModel')} hint={t('priceHint')}>
            {models.map((modelTotals) => (
              <ModelUsageRow key={modelKeyOf(modelTotals.model)} totals={modelTotals} />
            ))}
          </Section>
          <Section title={t('byDay')} hint={t('scopeHint')}>
            {activeDays.map((dayTotals) => (
              <DayUsageRow key={dayTotals.timestamp} totals={dayTotals} />
            ))}
          </Section>
        </Page>
      )}
    </Screen>
  );
}
