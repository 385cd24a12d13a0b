// Works the app as a driver does: by what is on screen.
import { readFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

export const NOON = new Date('2026-12-17T12:00:00-06:00');

export class Driver {
  constructor(page) {
    this.page = page;
  }

  /** Screens and sheets that are covered stay in the page, but a driver can't reach them. */
  reachable(locator) {
    return locator.and(this.page.locator(':visible:not([inert] *, [aria-hidden=true] *)'));
  }

  role(role, name) {
    return this.reachable(this.page.getByRole(role, { name, exact: true }));
  }

  button = (name) => this.role('button', name);
  field = (label) => this.reachable(this.page.getByLabel(label, { exact: true }));
  text = (text) => this.reachable(this.page.getByText(text));

  tap = (name) => this.button(name).click();
  tab = (name) => this.role('tab', new RegExp(`^${name}`)).click();
  pick = (name) => this.role('radio', name).click();
  see = (text) => expect(this.text(text).first()).toBeVisible();
  seeNo = (text) => expect(this.text(text)).toHaveCount(0);

  async fill(fields) {
    for (const [label, value] of Object.entries(fields))
      await this.field(label).fill(String(value));
  }

  async choose(label, option) {
    await this.tap(new RegExp(`^${label}:`));
    await this.pick(new RegExp(option));
  }

  async save() {
    await this.tap('Save');
    await expect(this.button('Save')).toHaveCount(0);
  }

  async open(time = NOON) {
    await this.page.clock.install({ time });
    await this.page.goto('/');
    await expect(this.role('tab', 'Dashboard')).toBeVisible();
  }

  async deskTool(name) {
    await this.page.locator('#desk-tools').dispatchEvent('click');
    await this.tap(name);
  }

  async loadSample() {
    await this.deskTool('Load a sample quarter');
    await expect(this.text('Sample quarter loaded.')).toBeVisible({ timeout: 120_000 });
  }

  async setPro(pro) {
    await this.deskTool(pro ? 'Grant Pro' : 'Lapse Pro');
    await this.see(pro ? 'Pro granted.' : 'Pro lapsed.');
  }

  /** From the Dashboard and back. */
  async addTruck(unitNumber = '112', platedIn) {
    await this.setPro(true);
    await this.tap('Settings');
    await this.tap('Add truck');
    await this.fill({ 'Unit number': unitNumber });
    if (platedIn) await this.choose('Plated in', platedIn);
    await this.save();
    await this.tap('Back');
  }

  async addDistances(distances, unit = 'miles') {
    for (const [name, distance] of Object.entries(distances)) {
      await this.button('Add jurisdiction').last().click();
      await this.pick(new RegExp(name));
      await this.field(`${name} ${unit}`).last().fill(String(distance));
    }
  }

  async addTrip(miles, fields = {}) {
    await this.tab('Trips');
    await this.tap('Add trip');
    await this.fill(fields);
    await this.addDistances(miles);
    await this.save();
  }

  /** Fills in a new purchase, and leaves it unsaved. */
  async enterFuel(fields = {}, jurisdiction = 'Texas') {
    await this.tab('Fuel');
    await this.tap('Add fuel');
    await this.fill({
      ...(!fields.Liters && { Gallons: '100' }),
      'Total cost': '389.90',
      ...fields,
    });
    await this.choose('Jurisdiction', jurisdiction);
  }

  async chooseFile(button, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(file);
  }

  async download(button) {
    const started = this.page.waitForEvent('download');
    await this.tap(button);
    const file = await started;
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  }

  metric = (label, value) => this.button(new RegExp(`^${label} ?${value}$`));

  /** Each row of the report's preview, as its words and figures. */
  async preview() {
    await this.see('Total');
    const rows = await this.role('row').allInnerTexts();
    return rows.slice(1).map((row) => row.trim().split(/\s*\n\s*/));
  }
}

/** Every test also fails on an uncaught error, or on a request to any other host. */
export const test = base.extend({
  driver: async ({ page, context, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith('data:')) faults.push(url);
    });
    await provide(new Driver(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
