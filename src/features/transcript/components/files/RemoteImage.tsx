import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPicture } from '../../model/files';
import { webHostOf } from '../../model/links';
import { FileTile } from './FileTile';
import { Picture } from './Picture';

/** Loading an image tells its host whatever the address holds, so only a tap does it. */
export function RemoteImage({ address, description }: { address: string; description: string }) {
  const { t } = useTranslation('transcript');
  const [asked, setAsked] = useState({ address: '', times: 0 });
  const title = description || t('image.unnamed');
  const host = webHostOf(address);

  if (!host) {
    const unavailable = <FileTile icon={ImageOff} title={title} detail={t('image.unavailable')} />;
    const embedded = address.startsWith('data:') && isPicture(address.slice('data:'.length));
    return embedded ? <Picture uri={address} name={title} fallback={unavailable} /> : unavailable;
  }

  const load = {
    label: t('image.load', { host }),
    onPress: () => setAsked({ address, times: asked.times + 1 }),
  };
  if (asked.address !== address) {
    return (
      <FileTile
        icon={ImageIcon}
        title={title}
        detail={t('image.from', { host })}
        action={{ ...load, icon: Download }}
      />
    );
  }
  const failed = (
    <FileTile
      icon={ImageOff}
      title={title}
      detail={t('image.failed', { host })}
      action={{ ...load, icon: RotateCw }}
    />
  );
  return <Picture key={asked.times} uri={address} name={title} fallback={failed} />;
}
