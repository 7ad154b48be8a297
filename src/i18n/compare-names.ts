const collator = new Intl.Collator();

/** Use this to sort: on Hermes, each `localeCompare` call creates a native collator. */
export const compareNames = (a: string, b: string): number => collator.compare(a, b);
