import type { AgentCard, SendMessageRequest } from '@a2a-js/sdk';
import { PushNotificationNotSupportedError, UnsupportedOperationError } from '@a2a-js/sdk/errors';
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
 * The SDK converts every error into an HTTP 200 response that quotes its message. `onError` gets
 * each error of `service` first, so that a database outage can be answered with 503.
 */
export function createRequestHandler(
  card: AgentCard,
  service: AgentService,
  onError: (error: unknown) => void,
): A2ARequestHandler {
  function reportError(error: unknown): never {
    onError(error);
    throw error;
  }
  return {
    getAgentCard: () => Promise.resolve(card),
    sendMessage: (request, call) =>
      service.sendMessage(withoutPush(request), call).catch(reportError),
    sendMessageStream: (request, call) => service.sendMessageStream(withoutPush(request), call),
    getTask: (request, call) => service.getTask(request, call).catch(reportError),
    listTasks: (request, call) => service.listTasks(request, call).catch(reportError),
    cancelTask: (request, call) => service.cancelTask(request, call).catch(reportError),
    resubscribe: (request, call) => service.resubscribe(request, call),
    getAuthenticatedExtendedAgentCard: () =>
      Promise.reject(new UnsupportedOperationError('The agent has no extended card.')),
    createTaskPushNotificationConfig: refusePush,
    getTaskPushNotificationConfig: refusePush,
    listTaskPushNotificationConfigs: refusePush,
    deleteTaskPushNotificationConfig: refusePush,
  };
}
