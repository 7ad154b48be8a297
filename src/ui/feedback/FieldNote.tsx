import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Text } from '../Text';
import { space } from '../theme/tokens';

/** The line under a field or card: its error, or else its hint. */
export function FieldNote({ hint, error }: { hint?: string; error?: string }) {
  // VoiceOver and TalkBack do not announce the alert role by themselves.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error && !hint) return null;
  return (
    <Text
      variant="detail"
      tone={error ? 'danger' : 'subtle'}
      role={error ? 'alert' : undefined}
      style={styles.note}
    >
      {error || hint}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.xs } });
