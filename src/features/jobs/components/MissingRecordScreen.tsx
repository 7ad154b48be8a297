import { router } from 'expo-router';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/ui';

export function MissingRecordScreen({ kind }: { kind: 'job' | 'run' | 'chat' }) {
  const { t } = useTranslation('jobs');
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={Workflow}
        title={t(`missing.${kind}`)}
        actions={[{ label: t('missing.action'), onPress: () => router.dismissTo('/jobs') }]}
      />
    </Screen>
  );
}
