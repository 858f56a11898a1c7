import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {TEST_PASSWORD} from '../../dev/testing/api-client';

export const TABLET = {width: 1180, height: 820};
export const PORTRAIT = {width: 820, height: 1180};
export const PHONE = {width: 390, height: 844};

/** The app in one browser, driven as a person would: by what is on the screen. */
export class App {
  constructor(page) {
    this.page = page;
  }

  /** The topmost sheet or dialog if one is open, else the page. */
  get top() {
    return this.page.locator('#root, [role=dialog]').last();
  }

  role = (role, name) =>
    this.top.getByRole(role, {name, exact: typeof name === 'string'});
  button = name => this.role('button', name);
  text = text =>
    this.top
      .getByText(text, {exact: typeof text === 'string'})
      .filter({visible: true});
  field = label =>
    this.top.getByLabel(label, {exact: true}).filter({visible: true});
  tap = name => this.button(name).click();
  tab = name => this.role('tab', name).click();
  search = query => this.top.getByRole('searchbox').fill(query);
  setOffline = isOffline => this.page.context().setOffline(isOffline);

  get toast() {
    return this.page.getByRole('status');
  }

  get total() {
    return this.role('group', 'Total');
  }

  get syncBadge() {
    return this.button(/Sync: \d+ waiting/);
  }

  async fill(fields) {
    for (const [label, value] of Object.entries(fields)) {
      await this.field(label).fill(value);
    }
  }

  async signIn(email, password = TEST_PASSWORD) {
    await this.fill({Email: email, Password: password});
    await this.tap('Sign in');
    await expect(this.syncBadge).toBeVisible({timeout: 60_000});
  }

  /** Goes to an address as the browser's Forward does, which spares a restart of the app. */
  visit = route =>
    this.page.evaluate(path => {
      window.history.pushState(null, '', path);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${route}`);

  async menu(entry) {
    await this.tap('More actions');
    await this.button(entry).last().click();
  }

  /** Syncs now, and waits until nothing is queued and a pull has come back. */
  async sync() {
    const pulled = this.page.waitForResponse(/\/sync\/pull/);
    await this.menu('Sync now');
    await pulled;
    await expect(this.syncBadge).toHaveAccessibleName(
      /^Online. Sync: 0 waiting/,
    );
  }

  /** Waits until the app's own files are stored, so that it can start offline. */
  async untilInstalled() {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller !== null,
    );
  }

  async openCustomer(name) {
    await this.tab('Customers');
    await this.search(name);
    await this.button(new RegExp(`^${name}`)).click();
  }

  async startOrder(customerName, kind = 'New order') {
    await this.openCustomer(customerName);
    await this.tap(kind);
    await expect(this.role('heading', /editor$/i)).toBeVisible();
  }

  /** Types into the product list's stepper. */
  async setQuantity(productName, typed) {
    const field = this.field(`Quantity of ${productName}`).first();
    await field.fill(String(typed));
    await field.blur();
  }

  async expectAccessible() {
    const coveredSheets = '[aria-modal]:not([role=dialog])';
    const {violations} = await new AxeBuilder({page: this.page})
      .exclude(coveredSheets)
      .analyze();
    const serious = violations.filter(
      ({impact}) => impact === 'serious' || impact === 'critical',
    );
    expect(
      serious.flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      ),
    ).toEqual([]);
  }
}
