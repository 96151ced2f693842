export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** The bearer token that it takes. The session's, unless this says otherwise. */
  token?: 'none' | 'device';
  /** It takes an idempotency key. */
  keyed?: true;
  /** A long poll: it may wait for a change, and does not keep the session alive. */
  waits?: true;
}

/** Carries a UUID that the client makes and saves before the call. */
export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
/** Set to `1` on a read that the user did not ask for, so that it does not keep the session alive. */
export const BACKGROUND_HEADER = 'Kinkeli-Background';
export const MAX_WAIT_SECONDS = 30;

/** Where each call of the API lives. Its schemas are in `api/`, which the app imports as types only. */
export const endpoints = {
  sendCode: { method: 'post', path: '/v1/sign-in/code', token: 'none' },
  verifyCode: { method: 'post', path: '/v1/sign-in/code/verify', token: 'none' },
  matchCustomer: { method: 'post', path: '/v1/sign-in/match', token: 'none' },
  startRecovery: { method: 'post', path: '/v1/sign-in/recovery', token: 'none' },
  verifyRecovery: { method: 'post', path: '/v1/sign-in/recovery/verify', token: 'none' },
  registerDevice: { method: 'post', path: '/v1/sign-in/device', token: 'none' },
  getBank: { method: 'get', path: '/v1/bank', token: 'none' },

  unlock: { method: 'post', path: '/v1/session', token: 'device' },
  signOut: { method: 'delete', path: '/v1/session', token: 'device' },
  reportSignOut: { method: 'post', path: '/v1/sign-out', token: 'none' },
  findProofOutcome: { method: 'post', path: '/v1/proofs/outcome', token: 'device' },
  setLanguage: { method: 'put', path: '/v1/me/language' },
  setSmsAlerts: { method: 'put', path: '/v1/me/sms-alerts' },
  changePin: { method: 'put', path: '/v1/me/pin' },
  enableBiometrics: { method: 'put', path: '/v1/me/device/biometrics' },
  disableBiometrics: { method: 'delete', path: '/v1/me/device/biometrics' },
  setPushToken: { method: 'put', path: '/v1/me/device/push-token' },
  listDevices: { method: 'get', path: '/v1/devices' },
  revokeDevice: { method: 'post', path: '/v1/devices/:id/revoke' },

  getOverview: { method: 'get', path: '/v1/overview' },
  listAccounts: { method: 'get', path: '/v1/accounts' },
  getStatement: { method: 'get', path: '/v1/accounts/:id/statement' },

  listInstitutions: { method: 'get', path: '/v1/institutions' },
  lookUp: { method: 'post', path: '/v1/lookups' },
  removeBeneficiary: { method: 'delete', path: '/v1/beneficiaries/:id' },
  createQuote: { method: 'post', path: '/v1/quotes' },
  submitTransfer: { method: 'post', path: '/v1/transfers', keyed: true },
  findOutcome: { method: 'post', path: '/v1/transfers/outcome', keyed: true },
  getTransfer: { method: 'get', path: '/v1/transfers/:id', waits: true },
  listTransfers: { method: 'get', path: '/v1/accounts/:id/transfers' },

  quoteReturn: { method: 'post', path: '/v1/transfers/:id/return' },
  recallTransfer: { method: 'post', path: '/v1/transfers/:id/recall', keyed: true },
  refuseRecall: { method: 'post', path: '/v1/transfers/:id/recall/refuse' },

  createRequest: { method: 'post', path: '/v1/requests', keyed: true },
  listRequests: { method: 'get', path: '/v1/requests' },
  getRequest: { method: 'get', path: '/v1/requests/:id' },
  acceptRequest: { method: 'post', path: '/v1/requests/:id/accept' },
  declineRequest: { method: 'post', path: '/v1/requests/:id/decline' },
  cancelRequest: { method: 'post', path: '/v1/requests/:id/cancel' },
  identifyPayment: { method: 'post', path: '/v1/requests/:id/payment' },
  blockRequester: { method: 'post', path: '/v1/requests/:id/block' },
  listBlockedRequesters: { method: 'get', path: '/v1/blocked-requesters' },
  unblockRequester: { method: 'delete', path: '/v1/blocked-requesters/:id' },

  createSchedule: { method: 'post', path: '/v1/schedules', keyed: true },
  listSchedules: { method: 'get', path: '/v1/schedules' },
  getScheduleFee: { method: 'get', path: '/v1/schedules/:id/fee' },
  editSchedule: { method: 'patch', path: '/v1/schedules/:id' },
  pauseSchedule: { method: 'post', path: '/v1/schedules/:id/pause' },
  resumeSchedule: { method: 'post', path: '/v1/schedules/:id/resume' },
  deleteSchedule: { method: 'delete', path: '/v1/schedules/:id' },

  listAliases: { method: 'get', path: '/v1/aliases' },
  addAlias: { method: 'post', path: '/v1/aliases' },
  resendAliasCode: { method: 'post', path: '/v1/aliases/:id/code' },
  verifyAlias: { method: 'post', path: '/v1/aliases/:id/verify' },
  acceptAliasOffer: { method: 'post', path: '/v1/aliases/offer' },
  moveAlias: { method: 'post', path: '/v1/aliases/:id/move' },
  removeAlias: { method: 'post', path: '/v1/aliases/:id/remove' },

  listNotifications: { method: 'get', path: '/v1/notifications' },
  awaitNotifications: { method: 'get', path: '/v1/notifications/next', waits: true },
  markNotificationsRead: { method: 'post', path: '/v1/notifications/read' },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof endpoints;
