import { estimateContext } from '@consort/engine/conductor';
import type { Message } from '@consort/engine/transcript';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useChat } from '@/features/chats';
import { targetsFor } from '@/features/servers';
import { formatNumber } from '@/i18n';
import { useTranscript } from '@/services/storage';
import { space, Tappable, Text, useColors, type Tone } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatModel } from '../../hooks/use-chat-model';
import { UsageSheet } from './UsageSheet';

/** The conductor reserves up to a quarter of the context for the answer, and shortens from here. */
const WARNING_FRACTION = 0.75;

/** A chat with any message is never shown as empty. */
const MIN_FRACTION = 0.01;

const RING = { cx: 8, cy: 8, r: 6.5, strokeWidth: 2.5, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

function ProgressRing({ fraction, tone }: { fraction: number; tone: Tone }) {
  const colors = useColors();
  return (
    <Svg width={2 * RING.cx} height={2 * RING.cy} style={styles.ring}>
      <Circle {...RING} stroke={colors.border} />
      <Circle
        {...RING}
        stroke={colors[tone]}
        strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
      />
    </Svg>
  );
}

function Meter({ messages, hasOlder }: { messages: Message[]; hasOlder: boolean }) {
  const { t } = useTranslation('conversation');
  const { chatId } = useChatContext();
  const chat = useChat(chatId);
  const { model } = useChatModel(chatId);
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!chat || !model || messages.length === 0) return null;

  const { tokens, limit } = estimateContext({
    history: messages,
    model,
    targets: targetsFor(chat.participants),
    instructions: chat.instructions,
  });
  const fraction = limit ? Math.min(1, Math.max(MIN_FRACTION, tokens / limit)) : 0;
  const tone = fraction >= WARNING_FRACTION ? 'warning' : 'muted';
  // Until a provider reports a count, the estimate covers only the loaded messages.
  const isLowerBound = hasOlder && !messages.some(({ usage }) => usage);
  const amount = limit
    ? t('usage.share', { percent: formatNumber(fraction, 'percent') })
    : t('usage.tokens', { total: tokens });
  const label = isLowerBound ? t('usage.atLeast', { amount }) : amount;
  return (
    <>
      <Tappable
        aria-label={t('usage.button', { value: label })}
        onPress={() => setSheetOpen(true)}
        style={styles.meter}
      >
        {!!limit && <ProgressRing fraction={fraction} tone={tone} />}
        <Text variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Tappable>
      <UsageSheet
        open={isSheetOpen}
        onClose={() => setSheetOpen(false)}
        chat={chat}
        model={model}
        context={{ tokens, limit, tone, isLowerBound }}
      />
    </>
  );
}

/** Skips streamed updates: the provider reports its token count only when a round ends. */
const MemoizedMeter = memo(
  Meter,
  (previous, next) =>
    previous.messages === next.messages || next.messages.at(-1)?.status === 'streaming',
);

export function ContextMeter() {
  const { messages, hasOlder } = useTranscript(useChatContext().chatId);
  return <MemoizedMeter messages={messages} hasOlder={hasOlder} />;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  meter: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  ring: { transform: [{ rotate: '-90deg' }] },
});
