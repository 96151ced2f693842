import { checkBounds, decodeQr } from '@kinkeli/core';
import { useEffect, useRef } from 'react';
import { ProblemError, valueOf, type Problem } from '../../shared/problem';
import { useLimits } from '../accounts/useAccounts';
import { useOffline } from '../connection/useOffline';
import { findRecipient, type Recipient } from '../payments/order';
import { useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

/** The same code may do better at another try. */
const PASSING: Problem['errorCode'][] = [
  'INSTITUTION_UNAVAILABLE',
  'NETWORK_UNAVAILABLE',
  'SERVICE_UNAVAILABLE',
  'INTERNAL_ERROR',
  'RATE_LIMITED',
  'UNREACHABLE',
];

/** Turns what the camera or a picture shows into a recipient. `inFront` is whether its screen is. */
export function useScanner(inFront: boolean, onFound: (recipient: Recipient) => void) {
  const { api, device } = useServices();
  const limits = useLimits();
  const offline = useOffline();
  const { run, busy, problem, clear } = useTask();
  // The camera reports a code many times a second, and each code is dealt with once.
  const seen = useRef(new Set<string>());

  useEffect(() => {
    if (inFront) seen.current.clear();
  }, [inFront]);

  useEffect(() => {
    if (problem) device.vibrate('error');
  }, [device, problem]);

  async function read(raw: string): Promise<Recipient> {
    const { amount } = valueOf(decodeQr(raw));
    const outOfBounds = amount && limits && checkBounds(amount, limits);
    if (outOfBounds) throw new ProblemError(outOfBounds);
    return findRecipient(api, { by: 'qr', raw });
  }

  function onCode(raw: string) {
    if (offline || seen.current.has(raw)) return;
    run(() => {
      seen.current.add(raw);
      return read(raw);
    }, onFound);
  }

  async function readPicture() {
    const scan = await device.camera.scanPicture();
    if (scan.outcome === 'no_code') throw new ProblemError({ errorCode: 'QR_NOT_IN_PICTURE' });
    return scan.outcome === 'read' ? read(scan.raw) : null;
  }

  function scanAgain() {
    seen.current.clear();
    clear();
  }

  return {
    busy,
    problem,
    onCode,
    scanPicture: () => run(readPicture, (recipient) => recipient && onFound(recipient)),
    scanAgain: problem && PASSING.includes(problem.errorCode) ? scanAgain : undefined,
  };
}
