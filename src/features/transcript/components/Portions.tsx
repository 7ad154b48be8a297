import { useState, type ReactNode } from 'react';

import { ShowMoreButton } from './ShowMoreButton';

interface Props<Item> {
  items: Item[];
  /** How many are drawn at first, and added by each tap. */
  portion: number;
  /** Items that arrive while the user watches cost little each, so none is held back. */
  live?: boolean;
  children: (shown: Item[]) => ReactNode;
}

/** Keeps very long content from freezing the screen that opens it. */
export function Portions<Item>({ items, portion, live, children }: Props<Item>) {
  const [limit, setLimit] = useState(live ? Infinity : portion);
  if (live && limit !== Infinity) setLimit(Infinity);
  return (
    <>
      {children(items.slice(0, limit))}
      {items.length > limit && <ShowMoreButton onPress={() => setLimit(limit + portion)} />}
    </>
  );
}
