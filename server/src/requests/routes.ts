import type { Routes } from '../http/handlers';
import { acceptRequest, cancelRequest, declineRequest, identifyPayment } from './answering';
import { createRequest } from './asking';
import { blockRequester, listBlockedRequesters, unblockRequester } from './blocking';
import { getRequest, listRequests } from './reading';

export const requestRoutes = {
  createRequest,
  listRequests,
  getRequest,
  acceptRequest,
  declineRequest,
  cancelRequest,
  identifyPayment,
  blockRequester,
  listBlockedRequesters,
  unblockRequester,
} satisfies Routes;
