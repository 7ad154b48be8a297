import type { Message } from '@consort/engine/transcript';
import { StyleSheet } from 'react-native';

import { Cluster, space } from '@/ui';

import { AttachmentPreview } from '../files/AttachmentPreview';

export function Attachments({ message: { attachments, role } }: { message: Message }) {
  if (attachments.length === 0) return null;
  return (
    <Cluster style={[styles.files, role === 'user' && styles.sent]}>
      {attachments.map((attachment, index) => (
        <AttachmentPreview key={index} attachment={attachment} />
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  files: { rowGap: space.sm, marginVertical: space.sm },
  sent: { justifyContent: 'flex-end' },
});
