import path from 'node:path';
import type { Locator, Page } from 'playwright-core';
import { getPort } from '../emulatorSettings';
import { getTestEmail, TEST_PASSWORD } from '../testLogins';

type Role = Parameters<Page['getByRole']>[0];

const ANIMATION_DURATION_MS = 700;
/** The app's focusable elements that lack a role, or a label. Links and tabs use their text. */
const UNLABELED_CONTROL_SELECTOR = `
  #root [tabindex="0"]:not([role], input, textarea),
  #root :is([tabindex="0"], input, textarea):not([aria-label], [role="link"], [role="tab"])`;

/** Operates the browser preview as a user does: by role and label. */
export class AppDriver {
  arePageErrorsAllowed = false;
  /** The HTML of each control that was in a screenshot without a role or a label. */
  readonly unlabeledControls = new Set<string>();

  constructor(
    readonly page: Page,
    private readonly outputDirectory: string,
  ) {}

  /** Takes the last match, which is the topmost one when a sheet is open. */
  findControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.findControl(name, role).click();
  }

  async fillField(label: string | RegExp, text: string): Promise<void> {
    await this.findControl(label, 'textbox').fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    await this.page
      .getByText(text)
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Presses a control that opens the photo or document picker, and picks `file`. */
  async pickFile(
    controlName: string,
    file: { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControl(controlName),
    ]);
    await fileChooser.setFiles(file);
  }

  async signIn(loginName: string): Promise<void> {
    await this.pressControl('Sign in', 'radio');
    await this.fillField('Email', getTestEmail(loginName));
    await this.fillField('Password', TEST_PASSWORD);
    await this.pressControl('Sign in');
    await this.findControl('Sign in', 'radio').waitFor({ state: 'hidden' });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Leaves further requests to `server` unanswered, to show loading states. */
  async stallRequests(server: 'firestore' | 'functions'): Promise<void> {
    await this.page.route(`http://127.0.0.1:${getPort(server)}/**`, () => {});
  }

  /** For a scenario that crashes the app on purpose. Otherwise a page error fails the scenario. */
  allowPageErrors(): void {
    this.arePageErrorsAllowed = true;
  }

  async saveScreenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
    const controls = await this.page
      .locator(UNLABELED_CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((elements) => elements.map(({ outerHTML }) => outerHTML));
    for (const control of controls) this.unlabeledControls.add(control);
  }
}

/** Each scenario starts signed out, in a new browser context. */
export type Scenarios = Record<string, (app: AppDriver) => Promise<void>>;
