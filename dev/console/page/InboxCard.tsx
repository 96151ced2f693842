import { formatPhone } from '@kinkeli/core';
import type { WorldState } from '../../server/state';
import { Copy } from './parts';

export function InboxCard({ messages }: WorldState) {
  return (
    <section className="card grow" aria-label="Inbox">
      <h2>SMS and e-mail</h2>
      {messages.length === 0 && <p className="muted">Nothing yet. Ask for a code in the app, and it arrives here.</p>}
      <ul className="list">
        {messages.map(({ id, channel, to, subject, text, code, at }) => (
          <li key={id} className="message">
            <div className="row">
              <div className="grow">
                <strong>{formatPhone(to)}</strong>
                <p className="muted">
                  {channel === 'sms' ? 'SMS' : 'E-mail'} · {new Date(at).toLocaleTimeString('en-GB')}
                </p>
              </div>
              {code && <Copy label="Copy code" value={code} />}
            </div>
            {subject && <p>{subject}</p>}
            <p className="muted">{text}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}
