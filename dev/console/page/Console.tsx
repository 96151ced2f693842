import { useRef, useState } from 'react';
import { OPEN_SETTINGS_MESSAGE } from '../../app/switches';
import type { AppStatus } from '../../launch/metro';
import type { WorldState } from '../../server/state';
import { CentralBank } from './CentralBank';
import { ClockCard, ModeCard } from './Conditions';
import { CoreSystem } from './CoreSystem';
import { InboxCard } from './InboxCard';
import { NetworkBooks } from './NetworkBooks';
import { Numbers } from './Numbers';
import { Choices, Notice } from './parts';
import { Logins, Payees } from './People';
import { QrCodes } from './QrCodes';
import { SendIn } from './SendIn';
import { useControl, usePolled } from './server';

const TABS = ['Logins', 'Payees', 'QR codes', 'Send in', 'Core', 'Numbers', 'Network', 'Central bank'] as const;

function Building() {
  return (
    <div className="building" role="status">
      <img src="/mark.svg" alt="" width={112} />
      <h3>Building the app…</h3>
      <p>The first build takes a minute or two.</p>
    </div>
  );
}

export function Console() {
  const { value: state, lost } = usePolled<WorldState>('/dev/state');
  const { value: app } = usePolled<AppStatus>('/app');
  const [tab, setTab] = useState<(typeof TABS)[number]>('Logins');
  const [launches, setLaunches] = useState(0);
  const frame = useRef<HTMLIFrameElement>(null);
  const { run, busy, failure } = useControl();
  if (!state || !app) return null;

  const relaunch = () => setLaunches((count) => count + 1);
  const openDevice = () => frame.current?.contentWindow?.postMessage(OPEN_SETTINGS_MESSAGE, app.url);
  async function reset() {
    if (confirm('Erase everything done so far, and start again from the test customers?')) await run('reset');
  }

  return (
    <main>
      <header className="row">
        <img src="/mark.svg" alt="" width={34} />
        <h1 className="grow">
          Kinkeli <span>dev console</span>
        </h1>
        <button disabled={!app.built} onClick={openDevice}>
          Phone settings
        </button>
        <button disabled={!app.built} onClick={relaunch}>
          Relaunch app
        </button>
        <button disabled={busy} onClick={reset}>
          {busy ? 'Resetting…' : 'Reset data'}
        </button>
      </header>

      <div className="phone">
        {app.built ? (
          <iframe
            key={launches}
            ref={frame}
            src={app.url}
            title="Kinkeli"
            allow="camera; clipboard-read; clipboard-write; geolocation"
          />
        ) : (
          <Building />
        )}
      </div>

      <div className="tools stack">
        <Notice text={lost ? 'The dev server has stopped. Run npm run dev again.' : failure} />
        <Choices label="Tools" options={TABS} chosen={tab} onChoose={setTab} />
        <section key={tab} className="card grow" aria-label={tab}>
          {tab === 'Logins' && <Logins phoneUrl={app.phoneUrl} />}
          {tab === 'Payees' && <Payees />}
          {tab === 'QR codes' && <QrCodes />}
          {tab === 'Send in' && <SendIn />}
          {tab === 'Core' && <CoreSystem />}
          {tab === 'Numbers' && <Numbers {...state} />}
          {tab === 'Network' && <NetworkBooks {...state} />}
          {tab === 'Central bank' && <CentralBank {...state} />}
        </section>
      </div>

      <div className="side stack">
        <InboxCard {...state} />
        <ModeCard {...state} />
        <ClockCard {...state} />
      </div>
    </main>
  );
}
