import type { Bundle } from '@consort/protocol';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Row, Section, Sheet, space, Status, Text, Tile } from '@/ui';

import { addAgent } from '../../model/administration';
import { agents } from '../../model/records';
import { formatBundleTools, formatVersion, summarizeBundleTools } from '../../model/labels';
import { Skills } from '../agents/Skills';
import { StatusLabel } from '../ParticipantStatus';

interface Props {
  serverId: string;
  bundle: Bundle;
}

export const BundleRow = memo(function BundleRow({ serverId, bundle }: Props) {
  const { t } = useTranslation('servers');
  const [open, setOpen] = useState(false);
  const { name, description } = bundle;
  const version = formatVersion(bundle.version);
  return (
    <>
      <Row
        leading={<Tile name={name} />}
        title={name}
        detail={description}
        lines={2}
        onPress={() => setOpen(true)}
        actions={<InstallControl compact serverId={serverId} bundle={bundle} />}
      >
        <Text variant="caption" tone="subtle" numberOfLines={1}>
          {`${version} · ${summarizeBundleTools(bundle)}`}
        </Text>
      </Row>
      <Sheet open={open} onClose={() => setOpen(false)} title={name} subtitle={version}>
        <View style={styles.details}>
          <Text>{description}</Text>
          <Section padded title={t('catalog.tools')}>
            <Text variant="label">{formatBundleTools(bundle)}</Text>
          </Section>
          <Skills skills={bundle.skills} />
          <InstallControl serverId={serverId} bundle={bundle} />
        </View>
      </Sheet>
    </>
  );
});

/** The Install button, or the agent's status once the bundle is installed. */
function InstallControl({ serverId, bundle, compact }: Props & { compact?: boolean }) {
  const { t } = useTranslation('servers');
  const status = agents
    .useAll()
    .find((agent) => agent.serverId === serverId && agent.bundleId === bundle.id)?.status;
  if (!status) {
    return (
      <Button
        compact={compact}
        variant={compact ? 'secondary' : 'primary'}
        label={t('catalog.install')}
        aria-label={t('catalog.installNamed', { name: bundle.name })}
        onPress={() => addAgent(serverId, { bundleId: bundle.id })}
      />
    );
  }
  return (
    <View role="status" style={styles.status}>
      {status === 'installing' || status === 'error' ? (
        <StatusLabel pill status={status} />
      ) : (
        <Status pill tone="success" label={t('catalog.installed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.sm },
  status: { alignItems: 'center' },
});
