import alerts from './en/alerts';
import aliases from './en/aliases';
import common from './en/common';
import errors from './en/errors';
import history from './en/history';
import home from './en/home';
import identity from './en/identity';
import notifications from './en/notifications';
import payments from './en/payments';
import qr from './en/qr';
import recipients from './en/recipients';
import requests from './en/requests';
import returns from './en/returns';
import schedules from './en/schedules';
import settings from './en/settings';
import statement from './en/statement';
import type { fr } from './fr';

export const en: typeof fr = {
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
