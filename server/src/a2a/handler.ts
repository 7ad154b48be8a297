import type { AgentCard, SendMessageRequest } from '@a2a-js/sdk';
import {
  A2AError,
  PushNotificationNotSupportedError,
  UnsupportedOperationError,
} from '@a2a-js/sdk/errors';
import type { A2ARequestHandler } from '@a2a-js/sdk/server';

/** The part of A2A that differs between a hosted agent and a relayed one. */
export type AgentService = Pick<
  A2ARequestHandler,
  'sendMessage' | 'sendMessageStream' | 'getTask' | 'listTasks' | 'cancelTask' | 'resubscribe'
>;

/** Offering push would have the server call any address that a request names. */
const refusePush = () => Promise.reject(new PushNotificationNotSupportedError());

function withoutPush(request: SendMessageRequest): SendMessageRequest {
  if (request.configuration?.taskPushNotificationConfig)
    throw new PushNotificationNotSupportedError();
  return request;
}

/**
 * The SDK would answer any error with its own words and HTTP 200. `onFailure` gets those that are
 * not A2A's, such as a lost database, so that they can be answered as on every other route.
 */
export function requestHandler(
  card: AgentCard,
  service: AgentService,
  onFailure: (error: unknown) => void,
): A2ARequestHandler {
  function report(error: unknown): never {
    if (!(error instanceof A2AError)) onFailure(error);
    throw error;
  }
  return {
    getAgentCard: () => Promise.resolve(card),
    sendMessage: (request, call) => service.sendMessage(withoutPush(request), call).catch(report),
    sendMessageStream: (request, call) => service.sendMessageStream(withoutPush(request), call),
    getTask: (request, call) => service.getTask(request, call).catch(report),
    listTasks: (request, call) => service.listTasks(request, call).catch(report),
    cancelTask: (request, call) => service.cancelTask(request, call).catch(report),
    resubscribe: (request, call) => service.resubscribe(request, call),
    getAuthenticatedExtendedAgentCard: () =>
      Promise.reject(new UnsupportedOperationError('The agent has no extended card.')),
    createTaskPushNotificationConfig: refusePush,
    getTaskPushNotificationConfig: refusePush,
    listTaskPushNotificationConfigs: refusePush,
    deleteTaskPushNotificationConfig: refusePush,
  };
}
