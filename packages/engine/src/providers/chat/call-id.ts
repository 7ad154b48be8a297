/**
 * Takes `wanted` if it is free, or else makes an id. Nine letters and digits suit every provider,
 * and counting keeps them the same from one request to the next, for its cache.
 */
export function claimCallId(taken: Set<string>, wanted?: string): string {
  let id = wanted;
  for (let count = taken.size; !id || taken.has(id); count++)
    id = `call${count.toString(36).padStart(5, '0')}`;
  taken.add(id);
  return id;
}
