import {
  BACKGROUND_HEADER,
  endpoints,
  ERROR_CODES,
  IDEMPOTENCY_HEADER,
  SECOND,
  type Endpoint,
  type EndpointName,
  type Refusal,
} from '@kinkeli/core';
import type { CallArguments, Output } from '@kinkeli/core/api';
import axios, { type AxiosResponse } from 'axios';
import { ProblemError } from '../shared/problem';

export const REPLY_TIMEOUT = 20 * SECOND;

interface CallOptions {
  signal?: AbortSignal;
  timeout?: number;
}

export interface SendOptions extends CallOptions {
  token?: string;
  background?: boolean;
}

export type Call<Options = CallOptions> = <Name extends EndpointName>(
  name: Name,
  parts: CallArguments<Name> & { id?: string; key?: string; input?: unknown },
  options?: Options,
) => Promise<Output<Name>>;

const isObject = (body: unknown): body is object => typeof body === 'object' && body !== null;
const hasErrorCode = (body: unknown): body is Refusal => isObject(body) && 'errorCode' in body;

/** An answer without an errorCode comes from something on the way, such as a proxy or a hotspot's portal. */
function errorOf({ status, data }: AxiosResponse<unknown>): ProblemError {
  if (!hasErrorCode(data)) return new ProblemError({ errorCode: 'UNREACHABLE' });
  // A newer server may have codes that this version has no words for.
  const nearest = status === 401 ? 'SESSION_REVOKED' : 'INVALID_REQUEST';
  const errorCode = ERROR_CODES.includes(data.errorCode) ? data.errorCode : nearest;
  return new ProblemError({ ...data, errorCode }, status >= 400 && status < 500);
}

/** Sends each call once, and rejects only with a `ProblemError`. */
export function createHttp(baseURL: string): Call<SendOptions> {
  const http = axios.create({ baseURL, validateStatus: null });

  return async (name, { id = '', key, input }, { token, background, signal, timeout = REPLY_TIMEOUT } = {}) => {
    const { method, path }: Endpoint = endpoints[name];
    const response = await http
      .request<Output<typeof name>>({
        method,
        url: path.replace(':id', encodeURIComponent(id)),
        ...(method === 'get' ? { params: input } : { data: input }),
        headers: {
          Authorization: token && `Bearer ${token}`,
          [IDEMPOTENCY_HEADER]: key,
          [BACKGROUND_HEADER]: background ? '1' : undefined,
        },
        signal,
        timeout,
      })
      .catch(() => {
        throw new ProblemError({ errorCode: signal?.aborted ? 'DROPPED' : 'UNREACHABLE' });
      });
    if (response.status < 300 && isObject(response.data)) return response.data;
    throw errorOf(response);
  };
}
