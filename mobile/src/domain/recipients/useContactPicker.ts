import { contactHashInput, parsePhone, type Country } from '@kinkeli/core';
import { useState } from 'react';
import { useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

/** Only `hash` may leave the phone without the user's say-so. */
export interface PickedContact {
  name: string;
  number: string;
  hash: string;
}

interface Handlers {
  onPicked(contact: PickedContact): void;
  /** The number cannot be read as it is saved, and goes to the field, where the user sees why and can mend it. */
  onUnreadable(number: string): void;
}

export function useContactPicker(country: Country, { onPicked, onUnreadable }: Handlers) {
  const { device } = useServices();
  const { run, problem } = useTask();
  const [obstacle, setObstacle] = useState<'denied' | 'noNumber' | null>(null);
  const [choice, setChoice] = useState<{ name: string; numbers: string[] } | null>(null);

  async function take(name: string, number: string) {
    if (!parsePhone(number, country).ok) return onUnreadable(number);
    onPicked({ name, number, hash: await device.crypto.sha256(contactHashInput(number)) });
  }

  function canonical(saved: string): string {
    const phone = parsePhone(saved, country);
    return phone.ok ? phone.value : saved;
  }

  async function pick() {
    const contact = await device.pickContact();
    setObstacle(contact.outcome === 'denied' ? 'denied' : null);
    if (contact.outcome !== 'picked') return;

    const numbers = [...new Set(contact.numbers.map(canonical))];
    if (numbers[0] === undefined) setObstacle('noNumber');
    else if (numbers.length > 1) setChoice({ name: contact.name, numbers });
    else await take(contact.name, numbers[0]);
  }

  return {
    open: () => run(pick),
    problem,
    obstacle,
    choice,
    choose: (name: string, number: string) => run(() => take(name, number)),
    closeChoice: () => setChoice(null),
    openSettings: device.openSettings,
  };
}
