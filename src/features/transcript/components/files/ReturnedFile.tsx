import { byteLength, toByteArray } from 'base64-js';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@/i18n';
import { shareFile } from '@/services/files';

import { fileNameOf, isPicture, plainBase64 } from '../../model/files';
import { webHostOf } from '../../model/links';
import type { FilePart } from '../../model/steps';
import { FileTile } from './FileTile';
import { Picture } from './Picture';
import { RemoteImage } from './RemoteImage';

/** A file from a tool or an agent. One that is only an address is never fetched unasked. */
export const ReturnedFile = memo(function ReturnedFile({ file }: { file: FilePart }) {
  const { t } = useTranslation('transcript');
  const { mediaType, uri = '' } = file;
  const picture = isPicture(mediaType);
  const name = fileNameOf(file, t(picture ? 'image.unnamed' : 'file.unnamed'));

  if (file.base64 === undefined) {
    const host = webHostOf(uri);
    if (!host) return <FileTile icon={FileText} title={name} detail={t('file.elsewhere')} />;
    if (picture) return <RemoteImage address={uri} description={name} />;
    return (
      <FileTile
        icon={FileText}
        title={name}
        detail={host}
        action={{
          icon: ExternalLink,
          label: t('file.openAt', { name, host }),
          onPress: () => openURL(uri),
        }}
      />
    );
  }

  const base64 = plainBase64(file.base64);
  const share = () => shareFile({ name, mediaType, content: toByteArray(base64) });
  const tile = (
    <FileTile
      icon={FileText}
      title={name}
      detail={formatBytes(byteLength(base64))}
      action={{ icon: Share, label: t('file.share', { name }), onPress: share }}
    />
  );
  return picture ? (
    <Picture
      uri={`data:${mediaType};base64,${base64}`}
      name={name}
      onShare={share}
      fallback={tile}
    />
  ) : (
    tile
  );
});
