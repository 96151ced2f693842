import { readFileSync } from 'node:fs';
import { endpoints, type EndpointName, type Language } from '@kinkeli/core';
import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type Page,
  type Request,
  type Route,
} from '@playwright/test';
import { switchKey, type Switches, type SwitchName } from '../../../dev/app/switches';
import { CUSTOMERS, type CustomerKey } from '../../../dev/server/customers';
import type { World } from '../../../dev/server/world';
import { WORDS } from './words';

export interface PhoneOptions extends BrowserContextOptions {
  /** Signs this customer in. */
  customer?: CustomerKey;
  language?: Language;
  switches?: Partial<Switches>;
  /** Lets the test move the phone's clock. */
  clock?: boolean;
}

const isCallTo = (name: EndpointName, request: Request) =>
  request.method().toLowerCase() === endpoints[name].method &&
  new RegExp(`^${endpoints[name].path.replace(':id', '[\\da-f-]{36}')}$`).test(new URL(request.url()).pathname);

/** The app in a browser context of its own, used as a person would use it. */
export class Phone {
  readonly errors: string[] = [];
  /** Every call to the API, oldest first. */
  readonly requests: Request[] = [];
  pin = '';

  private constructor(
    readonly page: Page,
    readonly world: World,
    public language: Language,
  ) {
    page.setDefaultTimeout(15_000);
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // The browser itself logs every refusal and every dropped request.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        this.errors.push(message.text());
    });
    page.on('request', (request) => {
      if (request.url().includes('/v1/')) this.requests.push(request);
      if (/^http/.test(request.url()) && !request.url().startsWith(world.url))
        this.errors.push(`Called ${request.url()}`);
    });
  }

  static async open(browser: Browser, world: World, options: PhoneOptions = {}) {
    const { customer, language = 'en', switches, clock, ...contextOptions } = options;
    const localStorage = Object.entries({ biometrics: 'none', ...switches }).map(([name, value]) => ({
      name: switchKey(name as SwitchName),
      value,
    }));
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: language,
      // Far from the zone, since the phone's time zone must play no part.
      timezoneId: 'Pacific/Auckland',
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
      ...contextOptions,
    });
    const phone = new Phone(await context.newPage(), world, language);
    if (clock) await context.clock.install();
    await phone.page.goto(world.url);
    if (customer) await phone.signIn(customer);
    return phone;
  }

  /** The app's words for a key, for steps that run in any language. */
  t = (key: string, values = {}): string =>
    WORDS[this.language][key].replace(/{{(\w+)}}/g, (_, name) => values[name] ?? '');

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  /** A button whose name has more to it, such as a row. */
  row = (name: string | RegExp) => this.page.getByRole('button', { name });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  /** Only what the user can see: screens beneath the one in front stay in the page. */
  text = (text: string | RegExp) =>
    this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  /** The value beside a label in a summary. */
  fact = (label: string) => this.text(new RegExp(`^${label}$`)).locator('xpath=following-sibling::*[1]');
  balance = () => this.fact(this.t('home.available'));
  toast = () => this.page.getByRole('status');

  tap = (name: string | RegExp) => this.button(name).click();
  open = (name: string | RegExp) => this.row(name).first().click();
  tab = (name: string) => this.page.getByRole('tab', { name }).click();
  choose = (name: string | RegExp) => this.page.getByRole('radio', { name }).click();
  back = () => this.tap(this.t('common.back'));
  sees = (text: string | RegExp) => expect(this.text(text).first()).toBeVisible();
  seesNo = (text: string | RegExp) => expect(this.text(text)).toHaveCount(0);
  /** Answers one of the browser's stand-ins for the system's prompts. */
  answer = (choice: string) => this.page.getByTestId(`stand-in-${choice}`).click();

  callsTo = (name: EndpointName) => this.requests.filter((request) => isCallTo(name, request));

  /** Handles one endpoint's calls on their way to the server, until the returned function is called. */
  async intercept(name: EndpointName, handle: (route: Route) => unknown) {
    let active = true;
    await this.page.route('**/v1/**', (route, request) => {
      if (active && isCallTo(name, request)) return handle(route);
      // An unlock would otherwise bring the overview past the handler.
      const brings = active && name === 'getOverview' && isCallTo('unlock', request);
      return route.fallback(brings ? { postData: { ...request.postDataJSON(), withOverview: false } } : {});
    });
    return () => void (active = false);
  }

  /** netinfo listens to `navigator.connection`, of which Chromium's emulation says nothing. */
  async setOffline(offline: boolean) {
    await this.page.context().setOffline(offline);
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  async setInFront(inFront: boolean) {
    await this.page.evaluate(
      (state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      inFront ? 'visible' : 'hidden',
    );
  }

  async enterPin(pin = this.pin) {
    await this.page.getByRole('img', { name: /\b0\b.*\b6$/ }).waitFor();
    for (const digit of pin) await this.button(digit).click({ force: true });
  }

  async enterCode(contact: string) {
    await this.field(this.t('code.label')).fill(await this.world.inbox.codeFor(contact));
  }

  async verifyContact(contact: string) {
    await this.page.getByRole('textbox').fill(contact);
    await this.tap(this.t('welcome.sendCode'));
    await this.enterCode(contact);
  }

  async signIn(key: CustomerKey, contact: string = CUSTOMERS[key].phone) {
    this.pin = CUSTOMERS[key].pin;
    await this.verifyContact(contact);
    await this.enterPin();
    await this.balance()
      .or(this.button(this.t('biometrics.later')))
      .waitFor();
  }

  async signInFirstTime(key: CustomerKey, pin = '470258') {
    const { phone, customerNo, birthDate } = CUSTOMERS[key];
    this.pin = pin;
    await this.verifyContact(phone);
    await this.field(this.t('identity.customerNo')).fill(customerNo);
    await this.field(this.t('identity.birthDate')).fill(birthDate.split('-').reverse().join('/'));
    await this.tap(this.t('common.continue'));
    await this.enterPin();
    await this.enterPin();
  }

  /** Moves the server's clock on, and opens the app again. */
  async comeBackAfter(milliseconds: number) {
    await this.relaunch();
    await this.world.advanceClock({ by: milliseconds });
    await this.enterPin();
    await this.balance().waitFor();
  }

  async relaunch() {
    await this.page.reload();
    await this.sees(this.t('unlock.title'));
  }

  async pickDate(label: string, day: string) {
    await this.open(label);
    await this.page.getByTestId('stand-in-date').fill(day);
    await this.answer('confirm');
  }

  /** From Home to Amount. */
  async lookUp(alias: string) {
    await this.tap(this.t('home.actions.send'));
    await this.field(this.t('fields.alias')).fill(alias);
    await this.tap(this.t('common.continue'));
  }

  /** From Amount to Confirm. */
  async enterAmount(amount: number, reason = '') {
    await this.field(this.t('facts.amount')).fill(String(amount));
    await this.field(this.t('facts.reason')).fill(reason);
    await this.tap(this.t('common.continue'));
    await this.sees(this.t('confirm.title'));
  }

  async confirm(button = 'confirm.pay') {
    await this.tap(this.t(button));
    await this.enterPin();
  }

  async send(alias: string, amount: number, reason?: string) {
    await this.lookUp(alias);
    await this.enterAmount(amount, reason);
    await this.confirm();
  }

  /** From Home to a form that is ready to send. */
  async fillRequest(alias: string, amount: number, reason = '') {
    await this.tap(this.t('home.actions.request'));
    await this.field(this.t('fields.alias')).fill(alias);
    await this.field(this.t('facts.amount')).fill(String(amount));
    await this.field(this.t('facts.reason')).fill(reason);
  }

  async scanPicture(buffer: Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(this.t('scan.picture'));
    await (await chooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
  }

  /** The file that an action shares or saves. */
  async fileFrom(action: () => Promise<unknown>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return readFileSync(await download.path());
  }
}
