import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServers } from '@/features/servers';
import { Card, ChoiceRow, FieldNote, Row, SectionTitle, Segmented, space } from '@/ui';

import { getErrorMessage, type FormError } from '../../model/editor/form-errors';
import type { JobFormValues } from '../../model/editor/job-form';
import { getStepServerIds } from '../../model/step-targets';

const TARGETS = ['device', 'server'] as const;

/** Where the job runs. */
export function TargetSection({ errors }: { errors: FormError[] }) {
  const { t } = useTranslation('jobs');
  const { control, getValues } = useFormContext<JobFormValues>();
  const { value: target, onChange: setTarget } = useController({ control, name: 'target' }).field;
  const { value: serverId, onChange: setServerId } = useController({
    control,
    name: 'serverId',
  }).field;
  const servers = useServers();

  function handleTargetChange(nextTarget: JobFormValues['target']) {
    setTarget(nextTarget);
    if (serverId) return;
    const [stepServerId] = getStepServerIds(getValues('steps'));
    setServerId((servers.find(({ id }) => id === stepServerId) ?? servers[0])?.id ?? null);
  }

  return (
    <View style={styles.section}>
      <SectionTitle>{t('target.title')}</SectionTitle>
      <Segmented
        label={t('target.title')}
        options={TARGETS.map((value) => ({ value, label: t(`target.${value}`) }))}
        value={target}
        onChange={handleTargetChange}
      />
      {target === 'server' && (
        <Card>
          {servers.length > 0 ? (
            <ChoiceRow<string | null>
              icon={Server}
              title={t('target.server')}
              options={servers.map(({ id, name }) => ({ value: id, label: name }))}
              value={serverId}
              onChange={setServerId}
            />
          ) : (
            <Row
              chevron
              icon={Plus}
              title={t('target.addServer')}
              onPress={() => router.navigate('/settings/servers/new')}
            />
          )}
        </Card>
      )}
      <FieldNote hint={t(`target.hint.${target}`)} error={getErrorMessage(errors, 'server')} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
