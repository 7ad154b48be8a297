import type { Message } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatRecent } from '@/i18n';
import { Cluster, CopyButton, space, Text } from '@/ui';

import { useHost } from '../../hooks/use-host';
import { endingOf } from '../../model/ending';
import { Notice } from '../Notice';
import { Attachments } from './Attachments';

function Facts({ message }: { message: Message }) {
  const { t } = useTranslation('transcript');
  const { modelName, costOf } = useHost();
  const { model, usage, endedAt, createdAt } = message;
  const cost = costOf?.(message) ?? usage?.costUsd;
  const lines = [
    [model && (modelName?.(model) ?? model.modelId), formatRecent(endedAt ?? createdAt)],
    [
      usage && t('tokens.input', { tokens: usage.input }),
      !!usage?.cachedInput && t('tokens.cached', { tokens: usage.cachedInput }),
      usage && t('tokens.output', { tokens: usage.output }),
      cost !== undefined && formatNumber(cost, 'dollars'),
    ],
  ].map((facts) => facts.filter(Boolean).join(' · '));
  return (
    <View style={styles.facts}>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" tone="subtle">
          {line}
        </Text>
      ))}
    </View>
  );
}

/** How a reply ended, if not in an answer, and the quiet row under it. */
export function ReplyEnding({ message }: { message: Message }) {
  const { t } = useTranslation('transcript');
  const { Actions, Remedy, After } = useHost();
  const ending = endingOf(message);
  return (
    <>
      <Attachments message={message} />
      {ending && (
        <View style={styles.notice}>
          <Notice {...ending}>
            <Cluster>{Remedy && <Remedy message={message} />}</Cluster>
          </Notice>
        </View>
      )}
      <View style={styles.actions}>
        {!!message.content && <CopyButton text={message.content} label={t('copyReply')} />}
        {Actions && <Actions message={message} />}
        <Facts message={message} />
      </View>
      {After && <After message={message} />}
    </>
  );
}

/** Puts the first icon, and not its larger target, in line with the text above. */
const ICON_INSET = 14;

const styles = StyleSheet.create({
  notice: { paddingTop: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: -ICON_INSET,
    paddingVertical: space.sm,
  },
  facts: { flexShrink: 1, paddingLeft: ICON_INSET },
});
