import { expect, type FrameLocator, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export type Point = { x: number; y: number };

export class StewardDriver {
  readonly panel: Locator;
  readonly thread: FrameLocator;
  readonly questions: Locator;
  readonly answers: Locator;

  constructor(private readonly app: AppDriver) {
    this.panel = app.page.getByRole('dialog', { name: 'Steward' });
    this.thread = app.page.frameLocator('iframe[title="Conversation"]');
    this.questions = this.thread.getByRole('article', { name: 'Question' });
    this.answers = this.thread.getByRole('article', { name: 'Answer' });
  }

  getThreadButton(name: string | RegExp): Locator {
    return this.thread.getByRole('button', { name });
  }

  /** Resolves once the panel has stopped moving. */
  async open(): Promise<void> {
    await this.app.tap('Ask the steward');
    await this.app.getButton('Close the steward').click({ trial: true });
  }

  async close(): Promise<void> {
    await this.app.tap('Close the steward');
    await expect(this.panel).toBeHidden();
  }

  async ask(text: string): Promise<void> {
    await this.app.getField('Question').fill(text);
    await this.app.tap('Send');
  }

  async choosePhoto(buffer: Buffer, mimeType: string): Promise<void> {
    await this.app.tap('Add a photo');
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.tap('Choose photos');
    await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
    await expect(this.app.getButton('Remove photo 1')).toBeVisible();
  }

  async getBox() {
    return (await this.panel.boundingBox())!;
  }

  dragHeader(offset: Point): Promise<void> {
    return this.drag(this.panel.getByRole('heading', { name: 'Steward' }), offset);
  }

  dragCorner(name: string, offset: Point): Promise<void> {
    return this.drag(this.app.page.getByTestId(`resize-${name}`), offset);
  }

  private async drag(target: Locator, offset: Point): Promise<void> {
    const { mouse } = this.app.page;
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await mouse.down();
    await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 20 });
    await mouse.up();
  }
}
