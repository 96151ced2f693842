import type { Signer } from '../../services/signer';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch } from '../store/hooks';
import { readAgain } from '../store/reads';
import { unlessGone } from '../store/retry';

/** Removes an item, with a proof. */
export function useRemoval(list: 'aliases' | 'devices') {
  const dispatch = useAppDispatch();
  const authoriser = useAuthoriser();

  const remove = (text: string, call: (signer: Signer) => Promise<unknown>) =>
    authoriser.authorise({ text }, (signer) =>
      call(signer)
        .catch(unlessGone)
        .finally(() => dispatch(readAgain(list))),
    );

  return { ...authoriser, remove };
}
