import { Fault } from '@consort/engine/core';
import type { Attachment } from '@consort/engine/transcript';
import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@/i18n';
import { fileUri, readFile, shareFile } from '@/services/files';

import { isPicture } from '../../model/files';
import { FileTile } from './FileTile';
import { Picture } from './Picture';

const THUMBNAIL_SIZE = 96;
/** The height of a FileTile. */
const COMPACT_THUMBNAIL_SIZE = 58;

export function AttachmentPreview({
  attachment: { fileId, name, mediaType, size },
  compact,
}: {
  attachment: Attachment;
  compact?: boolean;
}) {
  const { t } = useTranslation('transcript');
  const { data: uri, isError } = useQuery({
    queryKey: ['file-uri', fileId],
    queryFn: () => (fileId ? fileUri(fileId) : null),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!fileId || uri === null)
    return <FileTile icon={FileX} title={name} detail={t('file.missing')} />;

  const share = async () => {
    const content = await readFile(fileId);
    if (!content) throw new Fault('not_found');
    await shareFile({ name, mediaType, content });
  };
  const tile = (
    <FileTile
      icon={FileText}
      title={name}
      detail={formatBytes(size)}
      action={{ icon: Share, label: t('file.share', { name }), onPress: share }}
    />
  );
  return isPicture(mediaType) && !isError ? (
    <Picture
      thumbnailSize={compact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
      uri={uri}
      name={name}
      onShare={share}
      fallback={tile}
    />
  ) : (
    tile
  );
}
