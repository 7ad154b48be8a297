import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** The empty state of a list whose search query has no results. */
export function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('noMatches')} hint={t('noMatchesHint')} />;
}
