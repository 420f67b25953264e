import createClient, { type Client } from 'openapi-fetch';

import { getServices } from '../services';
import { expireSession, useSessionStore } from '../session/session-store';
import { createNetworkError, createResponseError } from './api-error';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 30_000;

/** Resolves a URL from the API, which is relative to the app origin. */
export function resolveUrl(url: string): string {
  return url.startsWith('/') ? getServices().appOrigin + url : url;
}

/** Runs `send` with the session's headers. Returns the body of a 2xx, or throws an `ApiError`. */
export async function sendWithSession(
  send: (headers: Record<string, string>) => Promise<{ status: number; body: unknown }>,
): Promise<unknown> {
  const { token } = useSessionStore.getState();
  const { status, body } = await send(token ? { Authorization: `Bearer ${token}` } : {}).catch(() =>
    Promise.reject(createNetworkError()),
  );
  if (status < 300) return body;

  const error = createResponseError(status, body);
  if (error.code === 'unauthenticated' && token && token === useSessionStore.getState().token) {
    await expireSession();
  }
  throw error;
}

/** Calls one operation and returns its data: `callApi((api) => api.GET('/me'))`. */
export async function callApi<Data>(
  callOperation: (
    api: Client<paths>,
  ) => Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const services = getServices();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const body = await sendWithSession(async (headers) => {
      const api = createClient<paths>({
        baseUrl: services.appOrigin,
        headers,
        fetch: (request) => services.fetch(new Request(request, { signal: controller.signal })),
      });
      const { data, error, response } = await callOperation(api);
      return { status: response.status, body: response.ok ? data : error };
    });
    return body as Data;
  } finally {
    clearTimeout(timer);
  }
}
