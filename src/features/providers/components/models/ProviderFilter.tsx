import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Chip, space } from '@/ui';

import { providerNameOf } from '../../model/keys';

interface Props {
  providers: string[];
  /** Null selects all providers. */
  value: string | null;
  onChange: (provider: string | null) => void;
}

/** Uses the gesture handler's ScrollView, because React Native's does not scroll in an Android sheet. */
export function ProviderFilter({ providers, value, onChange }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {providers.map((provider) => (
        <Chip
          key={provider}
          label={providerNameOf(provider)}
          checked={provider === value}
          onPress={() => onChange(provider === value ? null : provider)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
