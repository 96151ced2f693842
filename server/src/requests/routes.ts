import type { Routes } from '../http/handlers';
import { acceptRequest, cancelRequest, declineRequest } from './answering';
import { createRequest } from './asking';
import { getRequest, listRequests } from './reading';

export const requestRoutes = {
  createRequest,
  listRequests,
  getRequest,
  acceptRequest,
  declineRequest,
  cancelRequest,
} satisfies Routes;
