import type { EndpointName, endpoints } from '@kinkeli/core';
import type { CallArguments, Output } from '@kinkeli/core/api';
import type { EventEmitter } from 'node:events';
import type { Context } from '../context';
import type { Caller } from '../identity/sessions';
import type { Outcome } from '../support/refusal';

/** A call whose token, id, key and input have been checked. */
export type Call<Name extends EndpointName> = CallArguments<Name> &
  ((typeof endpoints)[Name] extends { token: 'none' } ? unknown : { caller: Caller });

export interface Connection {
  /** The client's network address. */
  address(): string;
  /** Emits `close` when the client has gone. */
  events: EventEmitter;
}

export type Handlers = {
  [Name in EndpointName]: (
    context: Context,
    call: Call<Name>,
    connection: Connection,
  ) => Promise<Outcome<Output<Name>>>;
};

export type Routes = Partial<Handlers>;
