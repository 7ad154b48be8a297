import type { ModelRef } from '@consort/engine/transcript';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/ui';

import { useOwnModels, type ModelSource } from '../../hooks/use-own-models';
import { modelSettingsHref } from '../../model/hrefs';
import { ModelList } from './ModelList';

interface Props {
  open: boolean;
  onClose: () => void;
  value: ModelRef | null;
  onChoose: (model: ModelRef) => unknown;
  title?: string;
  /** A server's models, in place of those of the phone's keys. */
  source?: ModelSource;
}

export function ModelPicker({ open, onClose, value, onChoose, title, source }: Props) {
  const { t } = useTranslation('providers');
  const choose = ({ provider, modelId }: ModelRef) => {
    onClose();
    return onChoose({ provider, modelId });
  };
  return (
    <Sheet tall open={open} onClose={onClose} title={title ?? t('picker.title')}>
      {source ? (
        <ModelList source={source} value={value} onChoose={choose} />
      ) : (
        <OwnModelList value={value} onChoose={choose} onClose={onClose} />
      )}
    </Sheet>
  );
}

function OwnModelList({ onClose, ...props }: Pick<Props, 'value' | 'onChoose' | 'onClose'>) {
  const leaveFor = (href: Href) => {
    onClose();
    router.navigate(href);
  };
  return (
    <ModelList
      {...props}
      source={useOwnModels(leaveFor)}
      onAdjust={(model) => leaveFor(modelSettingsHref(model))}
    />
  );
}
