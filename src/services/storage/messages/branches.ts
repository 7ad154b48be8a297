import { z } from 'zod/v4';

/**
 * One place in a line. Where other versions start from the same place, each is a line of its own
 * that carries all that followed it.
 */
export interface Place<T> {
  item: T;
  earlier?: Line<T>[];
  later?: Line<T>[];
}

export type Line<T> = Place<T>[];

export function lineSchema<T>(item: z.ZodType<T>): z.ZodType<Line<T>> {
  const others = z.lazy(() => z.array(line)).optional();
  const line: z.ZodType<Line<T>> = z.array(z.object({ item, earlier: others, later: others }));
  return line;
}

export const lineOf = <T>(items: T[]): Line<T> => items.map((item) => ({ item }));

/** Every version that starts at a place, oldest first, and which of them is shown. */
export function versionsAt<T>(line: Line<T>, at: number): { all: Line<T>[]; shown: number } {
  const place = line[at];
  if (!place) return { all: [], shown: 0 };
  const { item, earlier = [], later = [] } = place;
  return { all: [...earlier, [{ item }, ...line.slice(at + 1)], ...later], shown: earlier.length };
}

/** The line that goes on from a place with one of the given versions, and keeps the rest. */
export function withVersions<T>(line: Line<T>, at: number, all: Line<T>[], shown: number): Line<T> {
  const [first, ...rest] = all[shown] ?? [];
  if (!first) return line.slice(0, at);
  const place: Place<T> = {
    item: first.item,
    ...(shown > 0 && { earlier: all.slice(0, shown) }),
    ...(shown < all.length - 1 && { later: all.slice(shown + 1) }),
  };
  return [...line.slice(0, at), place, ...rest];
}

/** Takes one place out. A version that is left empty gives way to the one before it. */
export function withoutPlace<T>(line: Line<T>, at: number): Line<T> {
  const { all, shown } = versionsAt(line, at);
  const next = versionsAt(line, at + 1);
  all.splice(shown, 1, ...next.all);
  return withVersions(
    line,
    at,
    all,
    next.all.length > 0 ? shown + next.shown : Math.max(shown - 1, 0),
  );
}

/** The items of every version. */
export function itemsOf<T>(line: Line<T>): T[] {
  return line.flatMap(({ item, earlier = [], later = [] }) => [
    ...[...earlier, ...later].flatMap(itemsOf),
    item,
  ]);
}

/** A place's other versions, each turned into a line of another kind. */
export function mapVersions<T, U>({ earlier, later }: Place<T>, turn: (line: Line<T>) => Line<U>) {
  return {
    ...(earlier && { earlier: earlier.map(turn) }),
    ...(later && { later: later.map(turn) }),
  };
}

/** Applies `mapItem` to the items of every version, keeping the structure of `line`. */
export function mapLine<T, U>(line: Line<T>, mapItem: (item: T) => U): Line<U> {
  return line.map((node) => ({
    item: mapItem(node.item),
    ...mapVersions(node, (version) => mapLine(version, mapItem)),
  }));
}
