export interface CallDelta {
  index?: number;
  id?: string;
  function?: { arguments?: string };
}

/** The fields of a stream's event, in any of the wire formats, that are read ahead of the library. */
export interface WireEvent {
  type?: string;
  object?: string;
  index?: number;
  item_id?: string;
  output_index?: number;
  summary_index?: number;
  delta?: unknown;
  usage?: unknown;
  error?: unknown;
  response?: { error?: unknown };
  x_groq?: { error?: unknown };
  usageMetadata?: unknown;
  candidates?: { content?: { parts?: unknown[] }; finishReason?: string }[];
  choices?: {
    delta?: { refusal?: unknown; tool_calls?: CallDelta[] };
    finish_reason?: string;
    native_finish_reason?: string;
  }[];
}

export function errorOf(event: WireEvent): unknown {
  const isError = event.type === 'error' || event.object === 'error';
  return event.error ?? event.response?.error ?? event.x_groq?.error ?? (isError ? event : null);
}
