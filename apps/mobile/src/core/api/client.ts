import { problem } from '@prepaid-tag/contract/problems';
import { type AxiosRequestConfig, type AxiosResponse, create } from 'axios';
import type { z } from 'zod';
import { currentToken, EXPIRED_WORDS, rejectToken } from '../auth/session-store';
import { SERVER_URL } from '../config/server-address';
import { CallFailure } from './failure';

const TIMEOUT_MS = 10_000;
const NO_ANSWER = 'The server did not answer. Check your connection and try again.';
const SERVER_FAULT = 'Something went wrong on the server. Try again.';

export const transport = create({
  baseURL: SERVER_URL,
  timeout: TIMEOUT_MS,
  validateStatus: null,
  // Also stops a browser from holding a read back until a slow identical one has finished.
  headers: { 'Cache-Control': 'no-cache' },
});

interface Call extends Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'signal'> {
  /** In place of the signed-in holder's token. */
  token?: string | null;
}

/** Sends one request, once, and gives its checked answer or throws a CallFailure. */
export async function callServer<Answer>(
  answer: z.ZodType<Answer>,
  { token: otherToken, ...request }: Call,
): Promise<Answer> {
  const asHolder = otherToken === undefined;
  const token = asHolder ? currentToken() : otherToken;
  const response = await transport
    .request<unknown>({ ...request, headers: token ? { Authorization: `Bearer ${token}` } : {} })
    .catch(() => null);

  if (response?.status === 401) rejectToken(token);
  if (asHolder && token !== currentToken()) throw new CallFailure('signed_out', EXPIRED_WORDS);
  if (!response) throw new CallFailure('no_answer', NO_ANSWER);
  if (response.status >= 300) throw failureFrom(response);

  const checked = answer.safeParse(response.data);
  if (!checked.success) throw new CallFailure('server_fault', SERVER_FAULT);
  return checked.data;
}

// Only the server's own problem document is a refusal. A proxy's page says nothing about what happened.
function failureFrom({ status, data }: AxiosResponse<unknown>): CallFailure {
  const refusal = status < 500 ? problem.safeParse(data).data : undefined;
  return refusal
    ? new CallFailure('refused', refusal.detail, refusal.reason)
    : new CallFailure('server_fault', SERVER_FAULT);
}
