import { circuitBreaker, GatewayDown } from '../gateways/breaker';
import type { Delivery, OutboundMessage, PaymentNetwork } from '../gateways/network';
import { movesMoney } from '../gateways/priority';
import type { Gateway, Outside } from '../outside';

const breakerOf = ({ log, meter }: Outside, gateway: Gateway) =>
  circuitBreaker((down) => {
    meter?.gatewayChanged(gateway, down);
    if (down) log.warn({ gateway }, 'gateway down');
    else log.info({ gateway }, 'gateway back');
  });

function guardSender<Message>(outside: Outside, gateway: Gateway, sender: { send(message: Message): Promise<void> }) {
  const guarded = breakerOf(outside, gateway);
  return {
    send: (message: Message) =>
      guarded(() => sender.send(message)).catch((error: unknown) => {
        outside.meter?.gatewayFailed(gateway);
        throw error;
      }),
  };
}

const LOOKUPS: OutboundMessage['type'][] = ['findAlias', 'checkIban', 'checkAccountNumber'];

/** A lookup changes nothing, so one that is given up is as good as unsent, and its answer need not be awaited. */
const afterBreaker = ({ type }: OutboundMessage, error: unknown): Delivery =>
  error instanceof GatewayDown || LOOKUPS.includes(type) ? 'unreachable' : 'unknown';

function guardNetwork(outside: Outside): PaymentNetwork {
  const { network, log, meter } = outside;
  const guarded = breakerOf(outside, 'network');
  return {
    read: (path, body) => network.read(path, body),
    async send(message, timeout) {
      const send = () => network.send(message, timeout);
      const delivery = await (movesMoney(message)
        ? send()
        : guarded(send, (result) => result !== 'taken').catch((error: unknown) => afterBreaker(message, error)));
      if (delivery !== 'taken') {
        meter?.gatewayFailed('network');
        log.warn({ type: message.type, delivery }, 'network message not taken');
      }
      return delivery;
    },
  };
}

/** The outside services, each behind a circuit breaker of its own, with their failures counted. */
export const guardGateways = (outside: Outside): Pick<Outside, Gateway> => ({
  network: guardNetwork(outside),
  sms: guardSender(outside, 'sms', outside.sms),
  mail: guardSender(outside, 'mail', outside.mail),
});
