/** Providers add, drop and null fields freely, so their JSON is read one field at a time. */

/** The value at a dotted path such as `choices.0.delta`. */
export function valueAt(json: unknown, path: string): unknown {
  let value = json;
  for (const key of path.split('.')) {
    if (typeof value !== 'object' || value === null) return undefined;
    value = (value as Record<string, unknown>)[key];
  }
  return value;
}

export function textAt(json: unknown, path: string): string | undefined {
  const value = valueAt(json, path);
  return typeof value === 'string' && value ? value : undefined;
}

export function numberAt(json: unknown, path: string): number | undefined {
  const value = valueAt(json, path);
  const number = typeof value === 'string' ? parseFloat(value) : value;
  return typeof number === 'number' && number >= 0 && number < Infinity ? number : undefined;
}

export function flagAt(json: unknown, path: string): boolean | undefined {
  const value = valueAt(json, path);
  return typeof value === 'boolean' ? value : undefined;
}

export function listAt(json: unknown, path: string): unknown[] | undefined {
  const value = valueAt(json, path);
  return Array.isArray(value) ? value : undefined;
}
