import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, space } from '@/ui';

interface Props<Item> {
  items: Item[];
  /** How many are drawn at first, and added by each tap. */
  portion: number;
  /** Items that arrive while the user watches cost little each, so none is held back. */
  live?: boolean;
  children: (shown: Item[]) => ReactNode;
}

function ShowMore({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('transcript');
  return <Button compact label={t('showMore')} onPress={onPress} style={styles.more} />;
}

/** Keeps very long content from freezing the screen that opens it. */
export function Portions<Item>({ items, portion, live, children }: Props<Item>) {
  const [limit, setLimit] = useState(live ? Infinity : portion);
  if (live && limit !== Infinity) setLimit(Infinity);
  return (
    <>
      {children(items.slice(0, limit))}
      {items.length > limit && <ShowMore onPress={() => setLimit(limit + portion)} />}
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'center', marginVertical: space.xs } });
