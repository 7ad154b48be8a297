import type { ModelInfo } from '@consort/engine/providers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n';
import { IconButton, OptionRow, Text } from '@/ui';

interface Props {
  model: ModelInfo;
  chosen: boolean;
  onChoose: (model: ModelInfo) => unknown;
  onAdjust?: (model: ModelInfo) => unknown;
}

/** As model makers write it in every language: 128K, 1M. */
function contextSize(tokens: number): string {
  if (tokens >= 1e6) return `${formatNumber(tokens / 1e6)}M`;
  return `${Math.round(tokens / (tokens % 1000 === 0 ? 1000 : 1024))}K`;
}

export const ModelRow = memo(function ModelRow({ model, chosen, onChoose, onAdjust }: Props) {
  const { t } = useTranslation('providers');
  const { displayName, modelId, contextTokens, price, supportsTools } = model;
  const facts = [
    contextTokens && t('picker.context', { size: contextSize(contextTokens) }),
    price &&
      t(price.input + price.output === 0 ? 'picker.free' : 'picker.price', {
        input: formatNumber(price.input, 'dollars'),
        output: formatNumber(price.output, 'dollars'),
      }),
    !supportsTools && t('picker.noTools'),
  ].filter(Boolean);
  return (
    <OptionRow
      title={displayName}
      detail={modelId === displayName ? undefined : modelId}
      lines={2}
      checked={chosen}
      onPress={() => onChoose(model)}
      actions={
        onAdjust && (
          <IconButton
            icon={SlidersHorizontal}
            size={18}
            label={t('model.title')}
            onPress={() => onAdjust(model)}
          />
        )
      }
    >
      {facts.length > 0 && (
        <Text variant="caption" tone="subtle">
          {facts.join(' · ')}
        </Text>
      )}
    </OptionRow>
  );
});
