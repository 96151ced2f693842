import type { z } from 'zod';
import type { EndpointName, endpoints } from '../endpoints';
import { accountCalls } from './account-calls';
import type { CallSchemas } from './call';
import { identityCalls } from './identity-calls';
import { paymentCalls } from './payment-calls';
import { statementCalls } from './statement-calls';

export type { Overview } from './account-calls';
export type { CallSchemas } from './call';
export type * from './entities';
export * as entities from './entities';
export * from './json-schema';
export type { BlockedRequester, TransferState } from './payment-calls';
export type { Statement, StatementLine } from './statement-calls';
export type { Authorisation, Position, Proof } from './values';
export * as values from './values';

export const contract = { ...identityCalls, ...accountCalls, ...paymentCalls, ...statementCalls } satisfies Record<
  EndpointName,
  CallSchemas
>;

export type Input<Name extends EndpointName> = (typeof contract)[Name] extends { input: infer Schema }
  ? z.output<Schema>
  : undefined;

export type Output<Name extends EndpointName> = z.output<(typeof contract)[Name]['output']>;

/** What a call takes: its query or body, the id in its path, and its idempotency key, each only if it has one. */
export type CallArguments<Name extends EndpointName> = (Input<Name> extends undefined
  ? unknown
  : { input: Input<Name> }) &
  ((typeof endpoints)[Name]['path'] extends `${string}:id${string}` ? { id: string } : unknown) &
  ((typeof endpoints)[Name] extends { keyed: true } ? { key: string } : unknown);
