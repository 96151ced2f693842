import { useState } from 'react';
import { BANK_NAME, NEW_BANK } from '../../network/directory';
import type { NoticeKind } from '../../network/notices';
import type { WorldState } from '../../server/state';
import { Badge, formatInstant, Notice } from './parts';
import { useControl } from './server';

const NOTICES: Record<NoticeKind, string> = {
  ping: 'Ping',
  info: 'Information',
  warning: 'Warning',
  maintenance: 'Maintenance',
  guarantee: 'Low guarantee',
  balance: 'Balance',
  report: 'Report',
  invoice: 'Invoice',
};
const STATUSES = { JOIN: 'joining', ENBL: 'enabled', DSBL: 'disabled', DLTD: 'deleted', none: 'unlisted' };

function Line({ title, note, children }: React.PropsWithChildren<{ title: string; note: string }>) {
  return (
    <li>
      <div className="row">
        <div className="grow">
          <h3>{title}</h3>
          <p className="muted">{note}</p>
        </div>
        {children}
      </div>
    </li>
  );
}

/** The network's own dealings with the bank. */
export function CentralBank({ refusals, availability, members }: WorldState) {
  const { run, busy, failure } = useControl();
  const [outcome, setOutcome] = useState<string>();
  const unlisted = members.some(({ code }) => code === NEW_BANK.code) ? [] : [{ ...NEW_BANK, status: 'none' as const }];

  async function notify(kind: NoticeKind) {
    const sent = await run('notify', { kind });
    setOutcome(sent && `${NOTICES[kind]}: delivered on ${sent.path}.`);
  }
  async function testAvailability() {
    const test = await run('testAvailability', { to: 'awa' });
    setOutcome(test && `Availability test: the bank answered ${test.answer ?? 'nothing'}.`);
  }
  async function plantDifference() {
    const planted = await run('plantDifference', {});
    setOutcome(planted && `Later reports list ${planted.endToEndId}, which the bank never heard of.`);
  }

  return (
    <>
      <h2>Send to the bank</h2>
      <div className="wrap">
        {Object.entries(NOTICES).map(([kind, label]) => (
          <button key={kind} disabled={busy} onClick={() => notify(kind as NoticeKind)}>
            {label}
          </button>
        ))}
        <button disabled={busy} onClick={testAvailability}>
          Availability test
        </button>
        <button disabled={busy} onClick={plantDifference}>
          Plant a difference
        </button>
      </div>
      <Notice text={failure} />
      <p role="status">{outcome}</p>

      <h2>Messages refused</h2>
      {refusals.length === 0 && <p className="muted">None. One that breaks a rule shows here, with the rule.</p>}
      <ul className="list">
        {refusals.map(({ path, faults, at }, index) => (
          <Line key={index} title={path} note={[formatInstant(at), ...faults].join(' · ')} />
        ))}
      </ul>

      <h2>The bank’s availability tests</h2>
      <p className="muted">One is due every 5 minutes. Moving the clock misses some, and here the bank stays on.</p>
      <ul className="list">
        {availability.map(({ code, tests, late, overdue }) => (
          <Line key={code} title={code} note={`${tests} received, ${late} after a missed one`}>
            <Badge status={overdue ? 'missed' : 'received'} />
          </Line>
        ))}
      </ul>

      <h2>Other institutions</h2>
      <ul className="list">
        {[...members.filter(({ name }) => name !== BANK_NAME), ...unlisted].map(({ code, name, status }) => (
          <Line key={code} title={name} note={code}>
            <Badge status={STATUSES[status]} />
            <button
              disabled={busy}
              onClick={() => run('setInstitution', { code, status: status === 'ENBL' ? 'DSBL' : 'ENBL' })}
            >
              {status === 'ENBL' ? 'Disable' : 'Enable'}
            </button>
          </Line>
        ))}
      </ul>
    </>
  );
}
