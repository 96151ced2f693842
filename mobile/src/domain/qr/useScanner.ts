import { useEffect, useState } from 'react';
import type { Problem } from '../../shared/problem';
import { useAccounts } from '../accounts/useAccounts';
import { useOffline } from '../connection/useOffline';
import type { Recipient } from '../payments/order';
import { useCurrentRefusal } from '../payments/useCurrentRefusal';
import { useAppDispatch, useServices } from '../store/hooks';
import { useTask } from '../store/useTask';
import { addressIn, lookUpCode, readCodes, type Reading } from './readCodes';
import { useCameraCodes } from './useCameraCodes';
import { usePictureCodes } from './usePictureCodes';

/** The same code may do better at another try. */
const PASSING: Problem['errorCode'][] = [
  'INSTITUTION_UNAVAILABLE',
  'NETWORK_UNAVAILABLE',
  'SERVICE_UNAVAILABLE',
  'INTERNAL_ERROR',
  'RATE_LIMITED',
  'UNREACHABLE',
  'QR_NOT_PAID',
];

/** Turns what the camera or a picture shows into a recipient. `inFront` is whether its screen is. */
export function useScanner(inFront: boolean, onFound: (recipient: Recipient) => void) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { paying } = useAccounts();
  const offline = useOffline();
  const { run, busy, problem: failure, abandon } = useTask();
  const [refused, setRefused] = useState<{ raw: string; problem: Problem } | null>(null);
  const [choices, setChoices] = useState<Reading[] | null>(null);
  const found = failure ?? refused?.problem;
  const problem = useCurrentRefusal(found);

  useEffect(() => {
    if (found) device.vibrate('error');
  }, [device, found]);

  // During a slow lookup the user may go on to another payee.
  useEffect(() => {
    if (busy && !inFront) abandon();
  }, [busy, inFront, abandon]);

  const choose = (reading: Reading) => ('recipient' in reading ? onFound(reading.recipient) : setRefused(reading));

  function scan(read: () => Promise<Reading[]>) {
    setRefused(null);
    run(read, (readings) => {
      if (readings.length > 1) setChoices(readings);
      else readings.forEach(choose);
    });
  }

  const scanCodes = (codes: string[]) => scan(() => dispatch(readCodes(codes)));
  const camera = useCameraCodes(inFront && !offline && !busy && !choices, scanCodes);
  const picture = usePictureCodes();

  async function readPicture() {
    const codes = await picture.pick();
    return codes ? dispatch(readCodes(codes)) : [];
  }

  function remedy() {
    if (!refused || !problem) return null;
    const { raw } = refused;
    if (PASSING.includes(problem.errorCode)) return { name: 'again' as const, apply: () => scanCodes([raw]) };
    if (problem.errorCode !== 'QR_OWN' || paying.every(({ paymentAddress }) => paymentAddress === addressIn(raw)))
      return null;
    return { name: 'moveMoney' as const, apply: () => scan(async () => [await dispatch(lookUpCode(raw))]) };
  }

  return {
    busy,
    problem,
    remedy: remedy(),
    camera,
    scanPicture: () => scan(readPicture),
    drawing: picture.drawing,
    /** The payment codes that were seen together, for the user to choose from. */
    choices,
    choose,
    closeChoices: () => setChoices(null),
  };
}
