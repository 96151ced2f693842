import type { Signer } from '../../services/signer';
import { hasCode } from '../../shared/problem';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch } from '../store/hooks';
import { readAgain } from '../store/reads';

/** Removes an item, with a proof. One that is already gone, as after a lost reply, counts as removed. */
export function useRemoval(list: 'aliases' | 'devices') {
  const dispatch = useAppDispatch();
  const authoriser = useAuthoriser();

  const remove = (text: string, call: (signer: Signer) => Promise<unknown>) =>
    authoriser.authorise({ text }, (signer) =>
      call(signer)
        .catch((error: unknown) => {
          if (!hasCode(error, 'NOT_FOUND')) throw error;
        })
        .finally(() => dispatch(readAgain(list))),
    );

  return { ...authoriser, remove };
}
