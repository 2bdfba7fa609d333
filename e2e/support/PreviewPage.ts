import {
  expect,
  type Browser,
  type Locator,
  type Page,
} from '@playwright/test';
import { renderScreenshot, type ScreenshotContent } from './renderScreenshot';

/** Drives the preview through the controls that a visitor sees. */
export class PreviewPage {
  /** The phone's screen: the app, the system bars and the system dialogs. */
  readonly screen: Locator;
  readonly panel: Locator;
  /** Assert on it with `toHaveValue`. */
  readonly clipboard: Locator;
  /** The banner that stands in for a hand-off to another app. */
  readonly notice: Locator;
  /** The open system alert, sheet or settings screen. */
  readonly systemDialog: Locator;

  constructor(private readonly page: Page, private readonly browser: Browser) {
    this.screen = page.getByLabel('Phone screen', { exact: true });
    this.panel = page.getByLabel('Device controls', { exact: true });
    this.clipboard = this.panel.getByLabel('Clipboard text');
    this.notice = this.screen.getByLabel('System notice');
    this.systemDialog = this.screen.locator('.system-dialog');
  }

  /** Loads the page. The first call in a test is a first visit, with the demo. */
  async open() {
    await this.page.goto('/');
    await this.waitUntilIdle();
  }

  async openFreshInstall() {
    await this.open();
    await this.resetToFreshInstall();
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilIdle();
  }

  /** Leaves and reopens a visible app, and resumes or launches any other. */
  openApp() {
    return this.clickButton(null, /^(Reopen|Open) Winnow$/);
  }

  leaveApp() {
    return this.clickButton(null, 'Leave');
  }

  closeApp() {
    return this.clickButton(null, 'Close');
  }

  setClipboard(text: string) {
    return this.operateSection('Clipboard', () => this.clipboard.fill(text));
  }

  shareToRunningApp(text: string) {
    return this.shareText(text, 'Share to running app');
  }

  shareToClosedApp(text: string) {
    return this.shareText(text, 'Share to closed app');
  }

  /** `name` is the caption of a sample in the panel, such as `Booking`. */
  addSampleScreenshot(name: string) {
    return this.clickButton('Take a screenshot', `Add sample: ${name}`);
  }

  /** Renders `content` to a PNG and adds it as the visitor's own file. */
  async addScreenshot(content: ScreenshotContent, name = 'screenshot.png') {
    const buffer = await renderScreenshot(this.browser, content);
    await this.operateSection('Take a screenshot', section =>
      section
        .getByLabel('Your file')
        .setInputFiles({ name, mimeType: 'image/png', buffer }),
    );
  }

  add45Screenshots() {
    return this.clickButton('Photo library', 'Add 45 screenshots');
  }

  /** Restarts the app. `name` is a sample's caption or a file's name. */
  deletePhoto(name: string) {
    return this.clickButton('Photo library', `Delete photo: ${name}`);
  }

  /** Reopens the app when the access changes. */
  setPhotoAccess(access: 'Not asked' | 'Full' | 'Limited' | 'Denied') {
    return this.selectOption('Permissions', access);
  }

  setPasteAllowed(isAllowed: boolean) {
    return this.setSwitch('Permissions', 'Allow paste', isAllowed);
  }

  setSystemTheme(theme: 'Light' | 'Dark') {
    return this.selectOption('Display', theme);
  }

  setDeviceSize(size: '320 × 568' | '390 × 844' | '820 × 1180') {
    return this.selectOption('Display', size);
  }

  /** Restarts the app. */
  setCanCall(canCall: boolean) {
    return this.setSwitch('Hardware and faults', 'Device can call', canCall);
  }

  setRecognitionFailure(shouldFail: boolean) {
    return this.setSwitch(
      'Hardware and faults',
      'Screenshot reads fail',
      shouldFail,
    );
  }

  /** Restarts the app when `shouldFail` is true. */
  setDatabaseFailure(shouldFail: boolean) {
    return this.setSwitch(
      'Hardware and faults',
      'Database fails to open',
      shouldFail,
    );
  }

  resetToFreshInstall() {
    return this.clickButton('Reset', 'Fresh install');
  }

  resetToDemo() {
    return this.clickButton('Reset', 'First-visit demo');
  }

  clickSystemButton(name: string) {
    return this.systemDialog.getByRole('button', { name, exact: true }).click();
  }

  private shareText(text: string, buttonName: string) {
    return this.operateSection('Share to Winnow', async section => {
      await section.getByLabel('Text to share').fill(text);
      await section.getByRole('button', { name: buttonName }).click();
    });
  }

  private clickButton(title: string | null, name: string | RegExp) {
    return this.operateSection(title, section =>
      section.getByRole('button', { name, exact: true }).click(),
    );
  }

  private selectOption(title: string, name: string) {
    return this.operateSection(title, section =>
      section.getByRole('radio', { name, exact: true }).check(),
    );
  }

  private setSwitch(title: string, name: string, isOn: boolean) {
    return this.operateSection(title, section =>
      section.getByRole('switch', { name }).setChecked(isOn),
    );
  }

  /**
   * Runs `action` in the section named `title`, or in the whole panel when
   * `title` is null. In a narrow window, opens the panel first and closes it after.
   */
  private async operateSection(
    title: string | null,
    action: (section: Locator) => Promise<void>,
  ) {
    if (await this.panel.isHidden()) {
      await this.screen.getByLabel('Open device controls').click();
    }
    await action(title === null ? this.panel : await this.expandSection(title));
    await this.waitUntilIdle();

    const closeButton = this.panel.getByLabel('Close device controls');
    if (await closeButton.isVisible()) {
      await closeButton.click();
    }
  }

  private async expandSection(title: string) {
    const section = this.panel.getByRole('group', { name: title, exact: true });
    if ((await section.getAttribute('open')) === null) {
      await section.getByRole('heading', { name: title }).click();
    }
    return section;
  }

  private waitUntilIdle() {
    return expect(this.panel).toHaveAttribute('aria-busy', 'false');
  }
}
