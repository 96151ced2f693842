import { useTranslation } from 'react-i18next';
import { Notice, type Action } from '../../../shared/components/Notice';
import { describeProblem } from '../../../shared/i18n/describe';
import type { Problem } from '../../../shared/problem';
import { useContactBank } from '../useContactBank';

/** The bank can end a wait, and correct a record or a contact. */
const BANK_CAN_HELP: Problem['errorCode'][] = ['RATE_LIMITED', 'MATCH_FAILED', 'CODE_NOT_SENT'];

interface Props {
  problem: Problem | null;
  /** Follows the cause. */
  advice?: string;
  /** The way on, where the bank is not. */
  action?: Action;
}

/** What went wrong in getting or using a code, with the way to the bank if it can help. */
export function CodeProblem({ problem, advice, action }: Props) {
  const { t } = useTranslation();
  const contactBank = useContactBank();
  return (
    problem && (
      <Notice
        tone="error"
        text={[describeProblem(t, problem), advice].join(' ').trim()}
        action={BANK_CAN_HELP.includes(problem.errorCode) ? contactBank : action}
      />
    )
  );
}
