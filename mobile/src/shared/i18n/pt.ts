import alerts from './pt/alerts';
import aliases from './pt/aliases';
import common from './pt/common';
import errors from './pt/errors';
import history from './pt/history';
import home from './pt/home';
import identity from './pt/identity';
import notifications from './pt/notifications';
import payments from './pt/payments';
import qr from './pt/qr';
import recipients from './pt/recipients';
import requests from './pt/requests';
import returns from './pt/returns';
import schedules from './pt/schedules';
import settings from './pt/settings';
import statement from './pt/statement';
import type { fr } from './fr';

/** European Portuguese. */
export const pt: typeof fr = {
  ...common,
  ...identity,
  ...home,
  ...history,
  ...statement,
  ...recipients,
  ...payments,
  ...qr,
  ...requests,
  ...returns,
  ...schedules,
  ...notifications,
  ...settings,
  ...alerts,
  ...aliases,
  ...errors,
};
