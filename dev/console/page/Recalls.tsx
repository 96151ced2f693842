import type { BookedRecall } from '../../network/books';
import { Badge, formatInstant, Notice } from './parts';
import { useControl } from './server';

export const RECALL_REASONS: Record<BookedRecall['reasonCode'], { name: string }> = {
  AC03: { name: 'Wrong payee' },
  AM09: { name: 'Wrong amount' },
  DUPL: { name: 'Paid twice' },
  SVNR: { name: 'Not delivered' },
  FRAD: { name: 'Fraud' },
};

export function Recalls({ recalls }: { recalls: BookedRecall[] }) {
  const { run, busy, failure } = useControl();
  if (recalls.length === 0) return null;
  return (
    <>
      <h2>Latest recalls</h2>
      <Notice text={failure} />
      <ul className="list">
        {recalls.map(({ msgId, endToEndId, direction, reasonCode, status, refusalCode, at }) => (
          <li key={msgId}>
            <div className="row">
              <div className="grow">
                <h3>{RECALL_REASONS[reasonCode].name}</h3>
                <p>{direction === 'out' ? 'A customer asks an outside payee' : 'An outside payer asks a customer'}</p>
                <p className="muted">{[formatInstant(at), refusalCode].filter(Boolean).join(' · ')}</p>
              </div>
              {direction === 'out' && status === 'pending' ? (
                <>
                  <button disabled={busy} onClick={() => run('answerRecall', { endToEndId, answer: 'return' })}>
                    Give back
                  </button>
                  <button disabled={busy} onClick={() => run('answerRecall', { endToEndId, answer: 'refuse' })}>
                    Refuse
                  </button>
                </>
              ) : (
                <Badge status={status} />
              )}
            </div>
          </li>
        ))}
      </ul>
    </>
  );
}
