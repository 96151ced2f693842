import { issuesWallets } from '@kinkeli/core';
import type { Institution } from '@kinkeli/core/api';

export const iconOfInstitution = ({ code }: Institution) =>
  issuesWallets(code) ? 'wallet-outline' : 'business-outline';
