import type { Biometrics } from '@kinkeli/mobile/src/services/device';
import { BIOMETRIC_KEY, readSwitch } from '../switches';
import { ask, Choice, Prompt } from './Prompt';
import { words } from './words';

const DRAWINGS = {
  fingerprint:
    'M11 10a21 21 0 0 1 26 0M7 27v-1a17 16 0 0 1 34 0v4M10 36q3-4 3-10a11 10 0 0 1 22 0q0 8-2 14M15 41q4-6 4-15a5 4.5 0 0 1 10 0q0 10-3 17M24 27q0 9-3 15',
  face: 'M6 16v-5q0-5 5-5h5M32 6h5q5 0 5 5v5M42 32v5q0 5-5 5h-5M16 42h-5q-5 0-5-5v-5M17 18v3M31 18v3M25 19v8h-2M17 32q7 6 14 0',
};

type Verdict = 'recognised' | 'failed' | 'cancelled' | 'enrolled';

/** A phone destroys the key when a finger or a face is added. */
export const destroyKey = () => localStorage.removeItem(BIOMETRIC_KEY);

async function kind() {
  const enrolled = readSwitch('biometrics');
  return enrolled === 'none' ? null : enrolled;
}

let prompting = false;

async function authenticate(title: string, offerEnrolment: boolean): Promise<Verdict> {
  const sensor = await kind();
  // Android refuses a second prompt while one is open.
  if (!sensor || prompting) return 'failed';
  prompting = true;
  const verdict = await ask<Verdict>((answer) => (
    <Prompt title={title} onCancel={() => answer('cancelled')}>
      <svg viewBox="0 0 48 48" aria-hidden>
        <path d={DRAWINGS[sensor]} />
      </svg>
      <Choice id="succeed" main onChoose={() => answer('recognised')}>
        {words().succeed}
      </Choice>
      <div className="pair">
        <Choice id="cancel" onChoose={() => answer('cancelled')}>
          {words().cancel}
        </Choice>
        <Choice id="fail" onChoose={() => answer('failed')}>
          {words().fail}
        </Choice>
      </div>
      {offerEnrolment && (
        <Choice id="enrol" onChoose={() => answer('enrolled')}>
          {words().enrol}
        </Choice>
      )}
    </Prompt>
  ));
  prompting = false;
  return verdict;
}

export const biometrics: Biometrics = {
  kind,

  async storeKey(key, prompt) {
    destroyKey();
    const verdict = await authenticate(prompt, false);
    if (verdict !== 'recognised') return verdict === 'cancelled' ? verdict : 'failed';
    localStorage.setItem(BIOMETRIC_KEY, key);
    return 'stored';
  },

  async releaseKey(prompt) {
    const key = localStorage.getItem(BIOMETRIC_KEY);
    if (key && (await kind())) {
      const verdict = await authenticate(prompt, true);
      if (verdict === 'recognised') return { outcome: 'released', key };
      if (verdict !== 'enrolled') return { outcome: verdict };
    }
    destroyKey();
    return { outcome: 'invalidated' };
  },

  removeKey: async () => destroyKey(),
};
