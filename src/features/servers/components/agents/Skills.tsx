import type { Agent } from '@consort/protocol';
import { useTranslation } from 'react-i18next';

import { Row, Section } from '@/ui';

export function Skills({ skills }: Pick<Agent, 'skills'>) {
  const { t } = useTranslation('servers');
  if (skills.length === 0) return null;
  return (
    <Section title={t('agent.skills')}>
      {skills.map(({ name, description }, index) => (
        <Row key={index} title={name} detail={description} lines={3} />
      ))}
    </Section>
  );
}
