import { useRecoveryCode, useSignInCode } from '../../../domain/identity/useCode';
import { CodeStep } from '../../common/components/CodeStep';
import type { ScreenProps } from '../../routes';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { contact, challenge, recovery } = route.params;
  const entry = useSignInCode(contact, challenge, ({ ticket, next }) => {
    if (next === 'pin' && !recovery) navigation.replace('SignInPin', { ticket });
    else navigation.replace('Identity', { ticket, recovery: next === 'pin' });
  });
  return <CodeStep {...entry} purpose="signIn" />;
}

export function RecoveryCodeScreen({ navigation, route }: ScreenProps<'RecoveryCode'>) {
  const { identity, challenge } = route.params;
  const entry = useRecoveryCode(identity, challenge, () => navigation.replace('NewPin', { identity }));
  return <CodeStep {...entry} purpose="recovery" />;
}
