import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

const TICK_MS = 1500;

/** `text` may be a function, so that a growing text need not redraw the button. */
export function CopyButton({ text, label }: { text: string | (() => string); label?: string }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <IconButton
      icon={copied ? Check : Copy}
      size={16}
      tone={copied ? 'success' : 'subtle'}
      label={copied ? t('copied') : (label ?? t('copy'))}
      onPress={async () =>
        setCopied(await setStringAsync(typeof text === 'string' ? text : text()))
      }
    />
  );
}
