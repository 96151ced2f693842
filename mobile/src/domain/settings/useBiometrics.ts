import { disableBiometrics, enableBiometrics } from '../session/biometrics';
import { checkPin } from '../session/unlock';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

export function useBiometrics() {
  const dispatch = useAppDispatch();
  const { offer } = useServices();
  const { sensor, biometrics } = useAppSelector((state) => state.session);
  const { run, busy, problem } = useTask();

  return {
    sensor,
    setting: biometrics,
    busy,
    problem,
    acceptOffer: () => run(async () => offer.signer && dispatch(enableBiometrics(offer.signer))),
    enableWithPin: (pin: string, then: () => void) =>
      run(async () => dispatch(enableBiometrics(await dispatch(checkPin(pin)))), then),
    disable: () => run(() => dispatch(disableBiometrics())),
  };
}
