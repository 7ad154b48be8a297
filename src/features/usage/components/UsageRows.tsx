import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { modelInfoOf, modelSettingsHref, providerNameOf } from '@/features/providers';
import { formatDate, formatNumber, i18n } from '@/i18n';
import { Row, Text } from '@/ui';

import type { DayTotals, ModelTotals, UsageTotals } from '../model/report';

/** Returns undefined if no cost is known, and a lower bound if only part of it is. */
export function formatCost({ costUsd, hasUnpricedUsage }: UsageTotals): string | undefined {
  if (costUsd === undefined) return undefined;
  const cost = formatNumber(costUsd, 'dollars');
  return hasUnpricedUsage ? i18n.t('atLeast', { ns: 'usage', cost }) : cost;
}

function TokenCounts({ totals: { input, output, cachedInput } }: { totals: UsageTotals }) {
  const { t } = useTranslation('usage');
  return (
    <Text variant="detail" tone="muted">
      {t('tokenCounts', { input, output, cachedInput })}
    </Text>
  );
}

export function ModelUsageRow({ totals }: { totals: ModelTotals }) {
  const { t } = useTranslation('usage');
  const { model } = totals;
  return (
    <Row
      title={modelInfoOf(model).displayName}
      detail={providerNameOf(model.provider)}
      lines={2}
      value={formatCost(totals) ?? t('noPrice')}
      chevron
      onPress={() => router.navigate(modelSettingsHref(model))}
    >
      <TokenCounts totals={totals} />
    </Row>
  );
}

export function DayUsageRow({ totals }: { totals: DayTotals }) {
  return (
    <Row title={formatDate(totals.timestamp, 'date')} value={formatCost(totals)}>
      <TokenCounts totals={totals} />
    </Row>
  );
}
