import { useTranslation } from 'react-i18next';

import { Button, Row, Status } from '@/ui';

import { revokeGrant } from '../model/grants';
import { grants } from '../model/records';

interface Props {
  title: string;
  detail?: string;
  targetId: string;
  needsApproval: boolean;
}

/** Shows whether a target needs approval, with a button that revokes its Always allow grant. */
export function ApprovalRow({ title, detail, targetId, needsApproval }: Props) {
  const { t } = useTranslation('servers');
  const granted = !!grants.useOne(targetId) && needsApproval;
  return (
    <Row
      title={title}
      detail={detail}
      lines={3}
      actions={
        granted && (
          <Button compact label={t('approval.revoke')} onPress={() => revokeGrant(targetId)} />
        )
      }
    >
      {granted ? (
        <Status tone="warning" label={t('approval.granted')} />
      ) : (
        <Status
          tone={needsApproval ? 'muted' : 'success'}
          label={t(needsApproval ? 'approval.asks' : 'approval.unasked')}
        />
      )}
    </Row>
  );
}
