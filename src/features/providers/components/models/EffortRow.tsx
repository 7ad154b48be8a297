import type { ReasoningEffort } from '@consort/engine/providers';
import Brain from 'lucide-react-native/icons/brain';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/ui';

const EFFORTS = [null, 'low', 'medium', 'high'] as const;

interface Props {
  /** The provider's own default when null. */
  value: ReasoningEffort | null;
  onChange: (effort: ReasoningEffort | null) => unknown;
}

export function EffortRow(props: Props) {
  const { t } = useTranslation('providers');
  const options = EFFORTS.map((value) => ({
    value,
    label: t(`effort.${value ?? 'auto'}`),
    detail: t(`effort.${value ?? 'auto'}Hint`),
  }));
  return <ChoiceRow {...props} icon={Brain} title={t('effort.title')} options={options} />;
}
