import { ERROR_CODES, GENERAL_ERRORS, VERSION_HEADER, type EndpointName, type Refusal } from '@kinkeli/core';
import type { Output } from '@kinkeli/core/api';
import type { AxiosResponse } from 'axios';
import { ProblemError } from '../shared/problem';

// A carrier's portal or a gateway may answer in the server's place, with any status and any JSON. Such an answer says
// nothing about the call, which may or may not have arrived.

type Reply = AxiosResponse<unknown>;

const TRANSFER_STATE = ['transfer', 'account', 'limits'] as const;
const CHALLENGE = ['id', 'sentTo'] as const;
const QUOTE = ['id', 'payee', 'amount', 'fee'] as const;
const REQUEST = ['id', 'payerAlias', 'status'] as const;
const SCHEDULE = ['id', 'nextRunAt', 'status'] as const;
const PAGE = ['items', 'nextCursor'] as const;

/** The fields by which a call's reply is recognised. Any other call's, such as an empty one, needs the server's header. */
const FIELDS: { [Name in EndpointName]?: readonly (keyof Output<Name>)[] } = {
  sendCode: CHALLENGE,
  verifyCode: ['ticket', 'next'],
  registerDevice: ['deviceToken', 'sessionToken'],
  getBank: ['name', 'supportPhone'],
  unlock: ['sessionToken'],
  listDevices: ['items'],
  getOverview: ['user', 'accounts', 'limits', 'transfers', 'serverTime'],
  lookUp: ['id', 'payee'],
  createQuote: QUOTE,
  submitTransfer: TRANSFER_STATE,
  getTransfer: TRANSFER_STATE,
  listTransfers: PAGE,
  quoteReturn: QUOTE,
  recallTransfer: TRANSFER_STATE,
  refuseRecall: TRANSFER_STATE,
  createRequest: REQUEST,
  listRequests: PAGE,
  getRequest: REQUEST,
  acceptRequest: QUOTE,
  createSchedule: SCHEDULE,
  listSchedules: ['items'],
  listAliases: ['items'],
  listNotifications: ['items', 'unread'],
  awaitNotifications: ['items', 'unread'],
};

const OUTCOME_FIELDS = new Map<unknown, readonly string[]>([
  ['sent', TRANSFER_STATE],
  ['refused', ['refusal']],
  ['not_sent', []],
]);

const isObject = (body: unknown): body is Record<string, unknown> => typeof body === 'object' && body !== null;
const isRefusalBody = (body: unknown): body is Refusal => isObject(body) && typeof body.errorCode === 'string';
const hasServerHeader = ({ headers }: Reply) => Boolean(headers[VERSION_HEADER.toLowerCase()]);

export function isSuccess(name: EndpointName, reply: Reply): boolean {
  const { status, data } = reply;
  if (status !== 200 || !isObject(data)) return false;
  const isPresent = (field: string) => field in data;
  if (name === 'findOutcome') return OUTCOME_FIELDS.get(data.outcome)?.every(isPresent) ?? false;
  const fields: readonly string[] | undefined = FIELDS[name];
  return fields?.every(isPresent) ?? hasServerHeader(reply);
}

export function errorOf(reply: Reply): ProblemError {
  const { status, data } = reply;
  const unreachable = new ProblemError({ errorCode: 'UNREACHABLE' });
  if (status < 400 || !isRefusalBody(data)) return unreachable;

  const known = ERROR_CODES.includes(data.errorCode);
  if (!known && !hasServerHeader(reply)) return unreachable;
  // A gateway may have a code such as NOT_FOUND too, so one alone does not prove that nothing happened.
  const ours = hasServerHeader(reply) || !GENERAL_ERRORS.some((code) => code === data.errorCode);
  const errorCode = status === 401 && !known ? 'SESSION_REVOKED' : data.errorCode;
  return new ProblemError({ ...data, errorCode }, ours && status < 500);
}
