import alerts from './fr/alerts';
import aliases from './fr/aliases';
import common from './fr/common';
import errors from './fr/errors';
import history from './fr/history';
import home from './fr/home';
import identity from './fr/identity';
import notifications from './fr/notifications';
import payments from './fr/payments';
import qr from './fr/qr';
import recipients from './fr/recipients';
import requests from './fr/requests';
import returns from './fr/returns';
import schedules from './fr/schedules';
import settings from './fr/settings';
import statement from './fr/statement';

/** The other languages must have exactly these keys. */
export const fr = {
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
