import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

export function NotFoundScreen() {
  const { t } = useTranslation('shell');
  return (
    <Notice
      icon={Unlink}
      title={t('notFound.title')}
      actions={[{ label: t('notFound.action'), onPress: () => router.replace('/chats') }]}
    />
  );
}
