import { BACKGROUND_HEADER, endpoints, IDEMPOTENCY_HEADER, type Endpoint, type EndpointName } from '@kinkeli/core';
import { contract, values, type CallSchemas } from '@kinkeli/core/api';
import type { Request } from 'express';
import type { Context } from '../context';
import type { Caller } from '../http/handlers';
import { authenticate } from '../identity/sessions';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { mustUpdate } from './versions';

export interface AnyCall {
  caller?: Caller;
  id?: string;
  key?: string;
  input?: unknown;
}

const asId = (text: unknown) => values.id.safeParse(String(text).toLowerCase()).data;

/** Checks a request against the contract, its token first. */
export async function readCall(context: Context, name: EndpointName, request: Request): Promise<Outcome<AnyCall>> {
  const endpoint: Endpoint = endpoints[name];
  const schemas: CallSchemas = contract[name];
  const call: AnyCall = { caller: undefined, id: undefined, key: undefined, input: undefined };

  if (endpoint.token !== 'none') {
    const bearer = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    const passive = endpoint.waits ?? request.get(BACKGROUND_HEADER) === '1';
    const caller = await authenticate(context, bearer, endpoint.token ?? (passive ? 'polling' : 'activity'));
    if (isRefused(caller)) return caller;
    call.caller = caller;
  }
  if (request.params.id !== undefined) {
    call.id = asId(request.params.id);
    if (!call.id) return refuse('NOT_FOUND');
  }
  if (endpoint.keyed) {
    call.key = asId(request.get(IDEMPOTENCY_HEADER));
    if (!call.key) return refuse('KEY_REQUIRED');
  }
  if (await mustUpdate(context, name, request, call)) return refuse('UPDATE_REQUIRED');
  if (schemas.input) {
    const { data, error } = schemas.input.safeParse(endpoint.method === 'get' ? request.query : request.body);
    if (error) return refuse('INVALID_REQUEST', { field: error.issues[0]?.path.join('.') || undefined });
    call.input = data;
  }
  return call;
}
