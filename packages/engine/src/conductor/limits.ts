/** Model calls for one reply. Continuing it gives as many again. */
export const ROUND_LIMIT = 12;

/** Tools and agents in one request: the most that every provider takes. */
export const TARGET_LIMIT = 128;

export const TOOL_TIME_LIMIT_MS = 60_000;
export const AGENT_SILENCE_LIMIT_MS = 60_000;
export const AGENT_TIME_LIMIT_MS = 15 * 60_000;

/** Characters of note text on one message. */
export const NOTES_LIMIT = 50_000;
