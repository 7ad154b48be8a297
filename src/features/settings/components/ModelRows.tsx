import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelPicker, modelSettingsHref, useModelInfo } from '@/features/providers';
import { useDetailPath, useOpenDetail } from '@/hooks/use-panes';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { Row } from '@/ui';

export function DefaultModelRow() {
  const { t } = useTranslation('settings');
  const [open, setOpen] = useState(false);
  const model = usePreferences(({ defaultModel }) => defaultModel);
  const name = useModelInfo(model)?.displayName;
  return (
    <>
      <Row
        icon={Sparkles}
        title={t('defaultModel')}
        value={name ?? t('none')}
        chevron
        onPress={() => setOpen(true)}
      />
      <ModelPicker
        open={open}
        onClose={() => setOpen(false)}
        title={t('defaultModel')}
        value={model}
        onChoose={(defaultModel) => setPreferences({ defaultModel })}
      />
    </>
  );
}

export function ModelSettingsRow() {
  const { t } = useTranslation(['settings', 'providers']);
  const [open, setOpen] = useState(false);
  const openDetail = useOpenDetail();
  return (
    <>
      <Row
        icon={SlidersHorizontal}
        title={t('providers:model.title')}
        detail={t('modelSettingsHint')}
        chevron
        highlighted={useDetailPath() === '/settings/model'}
        onPress={() => setOpen(true)}
      />
      <ModelPicker
        open={open}
        onClose={() => setOpen(false)}
        value={null}
        onChoose={(model) => openDetail(modelSettingsHref(model))}
      />
    </>
  );
}
