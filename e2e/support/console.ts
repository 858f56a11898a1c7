import {expect} from '@playwright/test';

/** Opens a section of the admin console, on a screen of any width. */
export async function openSection(app, title) {
  await app.tap('Open menu');
  await app.tap('Admin console');
  const name = new RegExp(`^${title}`);
  await app.role('tab', name).or(app.button(name)).first().click();
}

/** Fills the open form in, saves it with Enter, and waits for it to close. */
export async function saveForm(app, fields) {
  const title = await app.top.getAttribute('aria-label');
  await app.fill(fields);
  await app.page.keyboard.press('Enter');
  await expect(app.page.getByRole('dialog', {name: title})).toBeHidden();
}

/** Chooses the one match in the searchable list behind a field. */
export async function pick(app, label, query) {
  await app.tap(new RegExp(`^${label}:`));
  await app.search(query);
  await app.page.keyboard.press('Enter');
}
