import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { i18n } from '@/i18n';
import { pickFiles } from '@/services/files';
import { askToConfirm } from '@/ui';

import { MAX_ATTACHMENT_COUNT, type AttachmentSource } from './attachment-rules';
import { prepareDocument } from './prepare-document';
import { preparePhoto } from './prepare-photo';

const t = i18n.getFixedT(null, 'conversation', 'attach');

function toPhotoSources({ assets }: ImagePickerResult): AttachmentSource[] {
  return (assets ?? []).map(({ uri, fileName, mimeType = '', fileSize = 0 }) => {
    const name = fileName ?? t('unnamedPhoto');
    return {
      name,
      prepare: () => preparePhoto({ name, uri, mediaType: mimeType, size: fileSize }),
    };
  });
}

/** The system picker needs no permission, since it returns only what the user selects. */
export async function pickPhotos(): Promise<AttachmentSource[]> {
  return toPhotoSources(
    await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      selectionLimit: MAX_ATTACHMENT_COUNT,
    }),
  );
}

export async function takePhoto(): Promise<AttachmentSource[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return toPhotoSources(await launchCameraAsync());
  const shouldOpenSettings = await askToConfirm({
    title: t('cameraDenied.title'),
    message: t('cameraDenied.message'),
    confirmLabel: t('cameraDenied.confirm'),
  });
  if (shouldOpenSettings) await openSettings();
  return [];
}

export async function pickDocuments(): Promise<AttachmentSource[]> {
  const files = await pickFiles({ multiple: true });
  return files.map((file) => ({ name: file.name, prepare: () => prepareDocument(file) }));
}
