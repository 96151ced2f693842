import type { Routes } from '../http/handlers';
import { removeBeneficiary } from './beneficiaries';
import { lookUp } from './lookups';

export const recipientRoutes = { lookUp, removeBeneficiary } satisfies Routes;
