import type { Institution, Output } from '@kinkeli/core/api';
import { listingOf } from '../store/listing';
import { reads } from '../store/reads';

const institutionReads = reads.injectEndpoints({
  endpoints: (build) => ({
    institutions: build.query<Output<'listInstitutions'>, void>({ query: () => (api) => api.transfers.institutions() }),
  }),
});

export const useInstitutions = () => listingOf<Institution>(institutionReads.useInstitutionsQuery());
