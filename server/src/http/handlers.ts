import type { Country, EndpointName, endpoints } from '@kinkeli/core';
import type { CallArguments, Output } from '@kinkeli/core/api';
import type { EventEmitter } from 'node:events';
import type { Context } from '../context';
import type { Outcome } from '../support/refusal';

/** The signed-in device that makes a call. Its two keys are encrypted. */
export interface Caller {
  userId: string;
  country: Country;
  deviceId: string;
  pinKey: string;
  biometricKey: string | null;
  registeredAt: Date;
  bearer: string;
}

/** A call whose token, id, key and input have been checked. */
export type Call<Name extends EndpointName> = CallArguments<Name> &
  ((typeof endpoints)[Name] extends { token: 'none' } ? unknown : { caller: Caller });

export interface Connection {
  /** Of the app that calls. */
  version: string;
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
