import {
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { FailureSwitches } from '../dev/standIns/failureSwitches';
import { SNAPSHOT_DELAY_MS } from '../services/snapshotWriter';
import { SCREEN_TRANSITION_MS } from '../theme/motion';

const LONG_PRESS_MS = 800;
/** react-native-flash-message asks for the native driver, which browsers lack. */
const LIBRARY_WARNING = /^Animated: `useNativeDriver` is not supported/;

/** Drives the preview as a cook would. Screens lower in the stack are hidden. */
export class Preview {
  constructor(readonly page: Page) {}

  async open(query = ''): Promise<void> {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 90_000 });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getInput(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getCards(): Locator {
    return this.page.getByTestId('trial-card').filter({ visible: true });
  }

  /** Presses each named button in turn. */
  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).last().click();
      // A new screen ignores touches during its transition.
      await this.page.waitForTimeout(SCREEN_TRANSITION_MS);
    }
  }

  async longPressButton(name: RegExp): Promise<void> {
    await this.getButton(name).click({ delay: LONG_PRESS_MS });
  }

  async selectRadios(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.page.getByRole('radio', { name, exact: true }).click();
    }
  }

  async fillInputs(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      await this.getInput(name).fill(value);
    }
  }

  /** Starts on a draft's Detail and ends on the completed trial's. */
  async completeTrial(
    browning: number,
    crispness: number,
    center: number,
  ): Promise<void> {
    await this.pressButtons('Complete');
    await this.selectRadios(
      `Browning ${browning}`,
      `Crispness ${crispness}`,
      `Center texture ${center}`,
    );
    await this.pressButtons('Complete');
    await this.getButton('Edit result').waitFor();
  }

  async setFailures(failures: Partial<FailureSwitches>): Promise<void> {
    await this.page.evaluate(
      switches => Object.assign(Reflect.get(window, 'failures'), switches),
      failures,
    );
  }

  /** Reloads the page after the pending form snapshot has been stored. */
  async reloadAfterSnapshot(): Promise<void> {
    await this.page.waitForTimeout(SNAPSHOT_DELAY_MS * 4);
    await this.page.reload();
  }
}

/** Provides `preview`, and fails a test that logs a warning or an error. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(new Preview(page));
    expect(problems.filter(text => !LIBRARY_WARNING.test(text))).toEqual([]);
  },
});
