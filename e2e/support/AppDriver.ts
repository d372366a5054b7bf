import { expect, type Locator, type Page } from '@playwright/test';

import type { DevelopmentHost } from '../../dev/DevelopmentHost';

/** The steps that most tests share, as a user takes them. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Screens lower in the stack stay mounted, so every locator is limited to what is visible. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getColumn(name: string): Locator {
    return this.page.getByRole('region', { name });
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectTab(name: string | RegExp): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async submitPairing(address: string, code: string): Promise<void> {
    await this.getField('Address').fill(address);
    await this.getField('Pairing code').fill(code);
    await this.tap('Pair');
  }

  async pair(host: DevelopmentHost): Promise<void> {
    await this.tap('Pair a computer');
    await this.submitPairing(host.url, await host.createPairingCode());
    await expect(this.getText(/· connected/)).toBeVisible();
  }

  async openProject(name: string): Promise<void> {
    await this.tap(new RegExp(`^${name},`));
  }

  /** Pairs and opens the board of `projectName`. */
  async openBoard(host: DevelopmentHost, projectName: string): Promise<void> {
    await this.pair(host);
    await this.openProject(projectName);
  }

  async openDemoBoard(): Promise<void> {
    await this.tap('Try the demo');
    await this.openProject('billing-api');
  }
}
