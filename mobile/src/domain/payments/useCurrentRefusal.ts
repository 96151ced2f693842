import type { Problem } from '../../shared/problem';
import { selectTransfer } from '../accounts/selectors';
import { hasOutcome, isPaid } from '../accounts/transfers';
import { useAppSelector } from '../store/hooks';

/** A sale's code is refused while an earlier payment of it is pending. This follows that payment to its end. */
export function useCurrentRefusal(problem: Problem | null | undefined): Problem | null {
  const earlier = useAppSelector((state) => selectTransfer(state, problem?.transferId));
  if (problem?.errorCode !== 'QR_ALREADY_PAID' || !problem.pending || !earlier || !hasOutcome(earlier))
    return problem ?? null;
  return isPaid(earlier) ? { ...problem, pending: false } : { errorCode: 'QR_NOT_PAID' };
}
