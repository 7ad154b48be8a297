import { StyleSheet, View } from 'react-native';

import { Button, space } from '@/ui';

import type { Submission } from '../hooks/use-saving-form';
import { FaultBanner } from './FaultBanner';

/** A form's main button, with the cause of its last failure above it. */
export function SubmitButton({ label, submit, pending, fault }: Submission & { label: string }) {
  return (
    <View style={styles.foot}>
      {!!fault && <FaultBanner fault={fault} />}
      <Button variant="primary" label={label} busy={pending} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { gap: space.md } });
