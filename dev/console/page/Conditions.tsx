import { DAY, HOUR, MINUTE } from '@kinkeli/core';
import { MODES, type Mode } from '../../network/books';
import type { WorldState } from '../../server/state';
import { Choices, formatInstant, Notice } from './parts';
import { useControl } from './server';

const MODE_NOTES: Record<Mode, string> = {
  settle: 'Transfers to other institutions settle at once.',
  slow: 'Transfers to other institutions take 45 seconds.',
  silent: 'Transfers stay pending until the mode changes.',
  reject: 'Transfers to other institutions are rejected.',
};

const STEPS = { '5 min': 5 * MINUTE, '1 hour': HOUR, '1 day': DAY, '7 days': 7 * DAY };

export function ModeCard({ mode }: WorldState) {
  const { run, failure } = useControl();
  return (
    <section className="card">
      <h2>Network mode</h2>
      <Choices label="Network mode" options={MODES} chosen={mode} onChoose={(next) => run('setMode', { mode: next })} />
      <p className="muted">{MODE_NOTES[mode]}</p>
      <Notice text={failure} />
    </section>
  );
}

export function ClockCard({ now, clockLead }: WorldState) {
  const { run, busy, failure } = useControl();
  return (
    <section className="card">
      <div className="row">
        <h2 className="grow">Server clock</h2>
        {clockLead > 0 && <span className="badge pending">ahead until a reset</span>}
      </div>
      <h3>{formatInstant(now)} UTC</h3>
      <div className="choices" role="group" aria-label="Advance the clock">
        {Object.entries(STEPS).map(([label, by]) => (
          <button key={label} disabled={busy} onClick={() => run('advanceClock', { by })}>
            +{label}
          </button>
        ))}
      </div>
      <Notice text={failure} />
    </section>
  );
}
