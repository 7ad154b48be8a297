import type { Message } from '@consort/engine/transcript';

import type { TranscriptHost } from '../../hooks/use-host';
import { TranscriptScope } from '../TranscriptScope';
import { MessageRows } from './RowView';

export function MessageView({ message, host }: { message: Message; host?: TranscriptHost }) {
  return (
    <TranscriptScope host={host}>
      <MessageRows message={message} />
    </TranscriptScope>
  );
}
