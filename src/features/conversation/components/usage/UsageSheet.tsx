import type { ModelInfo } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Chat } from '@/features/chats';
import { modelInfoOf, modelKeyOf, modelSettingsHref } from '@/features/providers';
import { describeFault, formatNumber } from '@/i18n';
import { Button, Cluster, ProgressBar, Row, Section, Sheet, space, Text, type Tone } from '@/ui';

import { readChatCost } from '../../model/chat-cost';

interface Props {
  open: boolean;
  onClose: () => void;
  chat: Chat;
  model: ModelInfo;
  context: { tokens: number; limit: number | undefined; tone: Tone; isLowerBound: boolean };
}

function ChatTotals({ chat, onEditModel }: { chat: Chat; onEditModel: (model: ModelRef) => void }) {
  const { t } = useTranslation('conversation');
  const { data: cost, error } = useQuery({
    queryKey: ['chat-cost', chat.id, chat.usage],
    queryFn: () => readChatCost(chat),
    gcTime: 0,
  });
  const { input = 0, cachedInput = 0, output = 0 } = chat.usage ?? {};

  function formatCost(): string | undefined {
    if (!cost) return undefined;
    if (cost.dollars === undefined) return t('usage.unknownCost');
    const amount = formatNumber(cost.dollars, 'dollars');
    return cost.unpricedModels.length > 0 ? t('usage.atLeast', { amount }) : amount;
  }

  return (
    <Section title={t('usage.totals')} error={error ? describeFault(error).title : undefined}>
      <Row title={t('usage.input')} value={formatNumber(input)} />
      <Row title={t('usage.cached')} value={formatNumber(cachedInput)} />
      <Row title={t('usage.output')} value={formatNumber(output)} />
      <Row title={t('usage.cost')} value={formatCost()} />
      {cost?.unpricedModels.map((model) => (
        <Row
          key={modelKeyOf(model)}
          chevron
          title={t('usage.enterPrice')}
          detail={t('usage.noPrice', { model: modelInfoOf(model).displayName })}
          onPress={() => onEditModel(model)}
        />
      ))}
    </Section>
  );
}

export function UsageSheet({ open, onClose, chat, model, context }: Props) {
  const { t } = useTranslation('conversation');
  const { tokens, limit, tone, isLowerBound } = context;

  function openModelSettings(modelRef: ModelRef) {
    onClose();
    router.navigate(modelSettingsHref(modelRef));
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('usage.title')}>
      <View style={styles.body}>
        <Section padded title={t('usage.context')} hint={t('usage.contextHint')}>
          <Text>
            {limit
              ? t('usage.contextUsed', { tokens, limit })
              : t('usage.contextEstimate', { tokens })}
          </Text>
          {isLowerBound && (
            <Text variant="detail" tone="muted">
              {t('usage.lowerBoundHint')}
            </Text>
          )}
          {limit ? (
            <ProgressBar label={t('usage.context')} fraction={tokens / limit} tone={tone} />
          ) : (
            <Cluster>
              <Button
                compact
                label={t('usage.setContextSize')}
                onPress={() => openModelSettings(model)}
              />
            </Cluster>
          )}
        </Section>
        <ChatTotals chat={chat} onEditModel={openModelSettings} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: space.xl, paddingHorizontal: space.lg } });
