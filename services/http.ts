import {
  type Call,
  type Credentials,
  encodeBody,
  headersOf,
  SERVER_TIME_HEADER,
} from '@/domain/endpoints/endpoint';
import { Refusal } from '@/domain/refusal';

const TIMEOUT_MS = 12_000;
const SLOW_TIMEOUT_MS = 180_000;

export const NEEDS_INTERNET = 'Needs internet';

/** No answer from our server: no network, a timeout, or somebody else's page, such as a Wi-Fi login. */
export class Unreachable extends Error {
  constructor() {
    super(NEEDS_INTERNET);
  }
}

/** Whether the server has said no for good. After anything else, the same request may yet succeed, or may have already. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);

interface HttpDeps {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Called as a request starts. What it returns hears the server's time, or null if no answer came. */
  listen(): (serverTime: string | null) => void;
}

export const createHttp =
  ({ serverUrl, fetch, listen }: HttpDeps) =>
  async ({ method, url, body, slow }: Call, credentials: Credentials): Promise<unknown> => {
    const heard = listen();
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), slow ? SLOW_TIMEOUT_MS : TIMEOUT_MS);
    const { headers, payload } = encodeBody(body);
    let response: Response;
    let reply: Pick<Refusal, 'code' | 'message' | 'fields'>;
    try {
      response = await fetch(`${serverUrl}/api${url}`, {
        method,
        headers: {
          ...headersOf(credentials),
          ...headers,
        },
        body: payload,
        signal: abort.signal,
        credentials: 'include',
      });
      if (!response.headers.has(SERVER_TIME_HEADER)) throw new Unreachable();
      reply = await (response.headers.get('content-type')?.startsWith('text/csv')
        ? response.text()
        : response.json());
    } catch {
      heard(null);
      throw new Unreachable();
    } finally {
      clearTimeout(timer);
    }
    heard(response.headers.get(SERVER_TIME_HEADER));
    if (!response.ok) throw new Refusal(response.status, reply.code, reply.message, reply.fields);
    return reply;
  };
