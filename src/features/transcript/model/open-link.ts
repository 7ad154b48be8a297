import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { i18n } from '@/i18n';
import { showFault, showMenu } from '@/ui';

import { webHostOf } from './links';

/** Opens `url`. If `label` hides it, first shows it, because it can carry text from the chat. */
export function openLink(url: string, label: string): void {
  if (url === label || url === `mailto:${label}`) {
    openURL(url).catch(showFault);
    return;
  }
  const t = i18n.getFixedT(null, 'transcript', 'link');
  showMenu({
    title: webHostOf(url) ?? t('title'),
    subtitle: url,
    items: [
      { label: t('open'), icon: ExternalLink, onPress: () => openURL(url) },
      { label: t('copy'), icon: Copy, onPress: () => setStringAsync(url) },
    ],
  });
}
