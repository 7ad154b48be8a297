import { create } from 'zustand';

import type { TextFieldProps } from '../controls/TextField';

interface Question {
  title: string;
  message?: string;
  /** What the answer touches, listed under the message. */
  items?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface TextQuestion extends Question {
  field: Pick<
    TextFieldProps,
    'label' | 'defaultValue' | 'placeholder' | 'hint' | 'verbatim' | 'secureTextEntry' | 'inputMode'
  >;
  /** Gives the words for what is wrong with the text. The dialog stays open until it gives none. */
  check?: (text: string) => string | undefined | Promise<string | undefined>;
}

export interface Dialog extends Question, Partial<Pick<TextQuestion, 'field' | 'check'>> {
  id: number;
  /** Null is Cancel. */
  answer: (text: string | null) => void;
}

export const useDialogs = create<{ waiting: Dialog[] }>(() => ({ waiting: [] }));

let lastId = 0;

/** A question that is already queued, as after a double tap, resolves as cancelled. */
function ask(question: Question | TextQuestion): Promise<string | null> {
  const isDuplicate = useDialogs
    .getState()
    .waiting.some(({ title, message }) => title === question.title && message === question.message);
  if (isDuplicate) return Promise.resolve(null);
  const id = ++lastId;
  return new Promise((resolve) => {
    const answer = (text: string | null) => {
      useDialogs.setState(({ waiting }) => ({
        waiting: waiting.filter((dialog) => dialog.id !== id),
      }));
      resolve(text);
    };
    useDialogs.setState(({ waiting }) => ({ waiting: [...waiting, { ...question, id, answer }] }));
  });
}

export const askToConfirm = async (question: Question): Promise<boolean> =>
  (await ask(question)) !== null;

export const askForText: (question: TextQuestion) => Promise<string | null> = ask;
