import { useAliasCode } from '../../../domain/identity/useCode';
import { CodeStep } from '../../common/components/CodeStep';
import type { ScreenProps } from '../../routes';

/** For an alias that was left pending: its code may still be good, and another can be asked for at once. */
const SENT_EARLIER = { id: '', sentTo: '', resendAfter: 0 };

export function AliasCodeScreen({ navigation, route }: ScreenProps<'AliasCode'>) {
  const { alias, challenge = SENT_EARLIER } = route.params;
  return <CodeStep {...useAliasCode(alias.id, challenge, () => navigation.popTo('Aliases'))} />;
}
