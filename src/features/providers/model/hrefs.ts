import type { ModelRef } from '@consort/engine/transcript';
import type { Href } from 'expo-router';

export type AddKeyParams = {
  /** Goes straight to this provider's form, which replaces its key if it has one. */
  provider?: string;
  /** Ends in a new chat, and not back where the user came from. */
  then?: 'chat';
};

export const addKeyHref = (params: AddKeyParams = {}): Href => ({
  pathname: '/settings/keys/new',
  params,
});

export const modelSettingsHref = ({ provider, modelId }: ModelRef): Href => ({
  pathname: '/settings/model',
  params: { provider, modelId },
});
