import { isUnreadable, type Identified } from '@/services/storage';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const updatedAt = (record: Identified) =>
  'updatedAt' in record && typeof record.updatedAt === 'number' ? record.updatedAt : 0;

/** The phone's own record stands, unless the backup's is known to be newer. */
export function backupWins(own: Identified | undefined, backedUp: Identified): boolean {
  return !own || isUnreadable(own) || updatedAt(backedUp) > updatedAt(own);
}

/** The backup's values for the fields that the user has not changed on this phone. */
export function fieldsToRestore(own: object, initial: object, backedUp: object): object {
  const [current, untouched] = [own, initial].map((fields) => new Map(Object.entries(fields)));
  return Object.fromEntries(
    Object.entries(backedUp).filter(([field, value]) => {
      const now: unknown = current?.get(field);
      return isSame(now, untouched?.get(field)) && !isSame(now, value);
    }),
  );
}
