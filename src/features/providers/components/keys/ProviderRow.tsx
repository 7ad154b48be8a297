import { isBuiltInProvider } from '@consort/engine/providers';
import Plug from 'lucide-react-native/icons/plug';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Tile } from '@/ui';

import { providerNameOf } from '../../model/keys';

export function ProviderRow({
  provider,
  ...props
}: { provider: string } & Partial<ComponentProps<typeof Row>>) {
  const { t } = useTranslation('providers');
  const name = providerNameOf(provider);
  const builtIn = isBuiltInProvider(provider);
  return (
    <Row
      leading={builtIn ? <Tile name={name} /> : <Tile icon={Plug} />}
      title={name}
      detail={t(`offers.${builtIn ? provider : 'custom'}`)}
      lines={2}
      {...props}
    />
  );
}
