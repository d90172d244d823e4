import { ApiError, createNetworkError } from '../../src/api/apiError';

export function createApiError(status, code, details = {}) {
  return new ApiError({ status, code, message: code, details });
}

/** Records requests and returns scripted responses. An unscripted operation is unreachable. */
export function createFakeApi(connectivity) {
  const requests = [];
  const responders = new Map();

  return {
    baseUrl: 'https://shirube.test',

    async request(method, path, options) {
      const responder = responders.get(`${method} ${path}`);
      if (!connectivity.isOnline()) throw createNetworkError('The fake network is offline');
      requests.push({ operation: `${method} ${path}`, ...options });
      if (!responder) throw createNetworkError(`No response is scripted for ${method} ${path}`);
      return responder(options);
    },

    /** `response` is a body, an Error to reject with, or a function of the request options. */
    respond(operation, response = undefined) {
      responders.set(operation, (options) => {
        if (response instanceof Error) throw response;
        return typeof response === 'function' ? response(options) : response;
      });
    },

    /** Returns the requests made while online to `operation`, such as 'put /live', or to any. */
    getRequests(operation = undefined) {
      return requests.filter((request) => !operation || request.operation === operation);
    },
  };
}
