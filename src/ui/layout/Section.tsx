import { StyleSheet, View } from 'react-native';

import { FieldNote } from '../feedback/FieldNote';
import { Text } from '../Text';
import { space } from '../theme/tokens';
import { Card, type CardProps } from './Card';

/** `inList` adds the space that a Section would give it. */
export function SectionTitle({ children, inList }: { children: string; inList?: boolean }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="detail"
      tone="muted"
      strong
      style={[styles.title, inList && styles.inList]}
    >
      {children}
    </Text>
  );
}

/** A card of rows with a caption above it and a hint or error below. */
export function Section({
  title,
  hint,
  error,
  ...card
}: CardProps & { title?: string; hint?: string; error?: string }) {
  return (
    <View style={styles.section}>
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <Card {...card} />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  inList: { paddingTop: space.lg, paddingBottom: space.sm },
});
