import { useState } from 'react';

const COPIED_FOR = 1200;

/** A labelled value that a click copies. */
export function Copy({ label, value, shown = value }: { label: string; value: string; shown?: string }) {
  const [copied, setCopied] = useState(false);
  async function copy() {
    await navigator.clipboard.writeText(value);
    setCopied(true);
    setTimeout(() => setCopied(false), COPIED_FOR);
  }
  return (
    <button className="copy" title="Copy" onClick={copy}>
      <small aria-live="polite">{copied ? 'Copied' : label}</small>
      {shown}
    </button>
  );
}

interface ChoicesProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  onChoose: (option: Option) => void;
}

export function Choices<Option extends string>({ label, options, chosen, onChoose }: ChoicesProps<Option>) {
  return (
    <div className="choices" role="group" aria-label={label}>
      {options.map((option) => (
        <button key={option} aria-pressed={option === chosen} onClick={() => onChoose(option)}>
          {option}
        </button>
      ))}
    </div>
  );
}

interface PickProps<Key extends string> {
  label: string;
  from: Record<Key, { name: string }>;
  value: Key;
  onPick: (key: Key) => void;
}

export function Select<Key extends string>({ label, from, value, onPick }: PickProps<Key>) {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onPick(target.value as Key)}>
        {Object.entries<{ name: string }>(from).map(([key, { name }]) => (
          <option key={key} value={key}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Notice({ text }: { text?: string }) {
  return text ? (
    <p className="notice" role="alert">
      {text}
    </p>
  ) : null;
}

export const Badge = ({ status }: { status: string }) => <span className={`badge ${status}`}>{status}</span>;

export const formatInstant = (instant: string | number): string =>
  new Date(instant).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });
