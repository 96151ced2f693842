import type { Routes } from '../http/handlers';
import { listInstitutions } from './account-numbers';
import { removeBeneficiary } from './beneficiaries';
import { lookUp } from './lookups';

export const recipientRoutes = { listInstitutions, lookUp, removeBeneficiary } satisfies Routes;
