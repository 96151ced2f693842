import {
  BACKGROUND_HEADER,
  endpoints,
  IDEMPOTENCY_HEADER,
  SECOND,
  VERSION,
  VERSION_HEADER,
  type Endpoint,
  type EndpointName,
} from '@kinkeli/core';
import type { CallArguments, Output } from '@kinkeli/core/api';
import axios from 'axios';
import { ProblemError } from '../shared/problem';
import { errorOf, isSuccess } from './replies';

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

/** Sends each call once, and rejects only with a `ProblemError`. */
export function createHttp(baseURL: string): Call<SendOptions> {
  // The API uses no cookies, and in a browser each request would wait while axios looked for one.
  const http = axios.create({ baseURL, validateStatus: null, withXSRFToken: false });

  return async (name, { id = '', key, input }, { token, background, signal, timeout = REPLY_TIMEOUT } = {}) => {
    const { method, path }: Endpoint = endpoints[name];
    const response = await http
      .request<Output<typeof name>>({
        method,
        url: path.replace(':id', encodeURIComponent(id)),
        ...(method === 'get' ? { params: input } : { data: input }),
        headers: {
          Authorization: token && `Bearer ${token}`,
          [VERSION_HEADER]: VERSION,
          [IDEMPOTENCY_HEADER]: key,
          [BACKGROUND_HEADER]: background ? '1' : undefined,
        },
        signal,
        timeout,
      })
      .catch(() => {
        throw new ProblemError({ errorCode: signal?.aborted ? 'DROPPED' : 'UNREACHABLE' });
      });
    if (isSuccess(name, response)) return response.data;
    throw errorOf(response);
  };
}
