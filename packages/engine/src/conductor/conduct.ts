import type { Message } from '../transcript';
import { ROUND_LIMIT } from './limits';
import { brokenOff, runModelRound } from './model-round';
import { createPrompt } from './prompt';
import { ReplyWriter } from './reply-writer';
import { reopenSafeCalls, runOpenCalls } from './run-calls';
import type { Turn } from './turn';

/**
 * Writes one reply: asks the model, makes its calls, and asks again until it answers. It never
 * throws, and the reply always ends. What it does next depends only on the journal's records,
 * never on the clock or on Stop, so a replay takes the same path.
 */
export async function conduct(turn: Turn): Promise<Message> {
  const writer = new ReplyWriter(turn);
  try {
    const prompt = createPrompt(turn);
    const finalRound = turn.reply.rounds.length + ROUND_LIMIT - 1;
    reopenSafeCalls(turn, writer);
    for (let round = turn.reply.rounds.length; !writer.ended; round++) {
      await runOpenCalls(turn, writer);
      await writer.record('model', round, (emit) =>
        runModelRound({ turn, prompt, writer, emit, round, final: round === finalRound }),
      );
    }
  } catch (error) {
    if (!writer.ended) writer.tell(brokenOff(error, turn.signal));
  }
  return writer.reply;
}
