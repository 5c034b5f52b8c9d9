import {
  type RefusalBody,
  refusalSchema,
  REQUEST_TIMEOUT_MS,
} from '@village-walk/core';
import i18next from 'i18next';
import type {z} from 'zod';
import {serverAddress} from './serverAddress';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** These say nothing against what was sent. */
const TRY_LATER_STATUSES = [408, 413, 429];

export class ApiError extends Error {
  constructor(
    /**
     * `unreachable`: offline, timed out, or answered by something else, such
     * as a Wi-Fi portal. `unavailable`: the server cannot take it now.
     * `refused`: the server will not take it.
     */
    readonly kind: 'unreachable' | 'unavailable' | 'refused',
    readonly refusal?: RefusalBody,
  ) {
    super(refusal?.message ?? kind);
  }
}

export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.kind === 'refused';

interface Credentials {
  token: string;
  /** Takes the code of a 401. */
  onRejected: (code: string) => unknown;
}

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

/** Compare it across an `await` to learn whether the account has changed. */
export const getCredentials = (): Credentials | null => credentials;

async function exchange(
  method: Method,
  path: string,
  body: unknown,
  token?: string,
) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(serverAddress + path, {
      method,
      headers: {
        'Accept-Language': i18next.language,
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'Content-Type': 'application/json'}),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const json: unknown = await response.json().catch(() => undefined);
    return {status: response.status, json};
  } catch {
    throw new ApiError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

function toError(status: number, json: unknown): ApiError {
  const refusal = refusalSchema.safeParse(json).data;
  if (status >= 500 || TRY_LATER_STATUSES.includes(status)) {
    return new ApiError('unavailable', refusal);
  }
  return status >= 400 && refusal
    ? new ApiError('refused', refusal)
    : new ApiError('unreachable');
}

/** Throws `ApiError` unless the server answers with a `replySchema`. */
export async function callApi<Reply>(
  method: Method,
  path: string,
  replySchema: z.ZodType<Reply>,
  body?: unknown,
  token = credentials?.token,
): Promise<Reply> {
  const sentWith = credentials;
  const {status, json} = await exchange(method, path, body, token);
  if (sentWith && sentWith !== credentials) {
    // The reply belongs to an account that has left this phone.
    throw new ApiError('unreachable');
  }
  const reply = replySchema.safeParse(json);
  if (status < 300 && reply.success) {
    return reply.data;
  }
  const error = toError(status, json);
  if (status === 401 && error.refusal) {
    await sentWith?.onRejected(error.refusal.code);
  }
  throw error;
}
