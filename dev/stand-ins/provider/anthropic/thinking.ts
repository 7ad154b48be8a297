import { refuseIf } from '../errors';
import { digestOf } from '../notary';
import { currentTurn, type Prompt, type SentMessage } from '../request';
import type { Exchange } from '../wire';

type Prefix = Pick<Prompt, 'system' | 'tools' | 'messages'>;

export const CLAUDE_CALL_ID = /^[\w-]{1,64}$/;

const BOUND_TO = '+bound+';

const bindingOf = ({ system, tools, messages }: Prefix) => digestOf([system, tools, messages]);

/** Recent models tie a thinking block to the system text, tools and messages before it. */
export function signThinking(
  { model, notary }: Exchange,
  text: string,
  prefix: Prefix,
  chosen?: string,
): string {
  const signature = notary.sign(text, chosen);
  return model.has('bound-thinking') ? signature + BOUND_TO + bindingOf(prefix) : signature;
}

/** Without a prefix, the block's binding is not checked. */
export function checkThinking(
  { model, notary }: Exchange,
  text: string,
  sent: string,
  prefix?: Prefix,
): void {
  const [signature = '', binding] = sent.split(BOUND_TO);
  refuseIf(!notary.signed(text, signature), 'Invalid `signature` in `thinking` block');
  refuseIf(
    prefix && binding && model.has('bound-thinking') && binding !== bindingOf(prefix),
    'Invalid `signature` in `thinking` block. The block is bound to a different conversation.',
  );
}

export function checkThinkingIsKept(
  { notary }: Exchange,
  messages: SentMessage[],
  startWithThinking: Set<SentMessage>,
): void {
  for (const message of currentTurn(messages)) {
    refuseIf(
      !startWithThinking.has(message) &&
        message.calls.some(({ id }) => notary.reasonedCalls.has(id)),
      'An assistant message with `tool_use` must start with the `thinking` block that it came with.',
    );
  }
}
