import type { Preview } from '../preview';

export interface Scene {
  /** The preview's URL parameters. */
  query: string;
  run: (
    preview: Preview,
    capture: (name: string) => Promise<void>,
  ) => Promise<void>;
}

export async function scrollToEnd({ page }: Preview): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.waitForTimeout(400);
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, 20_000);
}
