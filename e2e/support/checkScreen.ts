import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const THEMES = ['light', 'dark'];
const SETTLE_MS = 500;

const STANDARD_PHONE = {
  name: '390',
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  textScale: 1,
};
const SMALL_PHONE = {
  name: '320',
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
  textScale: 1,
};
const OTHER_PHONES = [
  SMALL_PHONE,
  { ...SMALL_PHONE, name: '320-large-text', textScale: 2 },
  { name: '430', width: 430, height: 932, insets: { top: 59, bottom: 34 }, textScale: 1 },
];

const cdpSessions = new WeakMap();

async function emulatePhone(page, { width, height, insets, textScale }) {
  if (!cdpSessions.has(page)) cdpSessions.set(page, await page.context().newCDPSession(page));
  await cdpSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  // Text sizes are in rem and all other sizes in px, so this scales the text alone.
  await page.evaluate(scale => {
    const { style } = document.documentElement;
    style.fontSize = `${scale * 100}%`;
    // react-native-web ignores maxFontSizeMultiplier, which limits display text to 150%.
    style.setProperty('--text-display', 'min(2rem, 48px)');
  }, textScale);
}

async function applyTheme(page, colorScheme) {
  // Chromium drops the change event when the page reads the media query in the same frame.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: THEMES.find(theme => theme !== colorScheme) });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toContainClass(colorScheme, { timeout: SETTLE_MS });
  }).toPass();
  await page.waitForTimeout(SETTLE_MS);
}

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // A phone scrolls by touch or with a screen reader, not with keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/**
 * Runs axe on the current screen in both themes. With SCREENSHOTS set, it also saves the screen
 * in both themes at each phone size, as e2e/screenshots/<size>-<theme>/<name>.png.
 */
export async function checkScreen(page, name) {
  await page.mouse.move(0, 0);
  for (const phone of process.env.SCREENSHOTS
    ? [...OTHER_PHONES, STANDARD_PHONE]
    : [STANDARD_PHONE]) {
    await emulatePhone(page, phone);
    for (const theme of THEMES) {
      await applyTheme(page, theme);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `e2e/screenshots/${phone.name}-${theme}/${name}.png` });
      if (phone === STANDARD_PHONE)
        expect.soft(await listViolations(page), `${name}, ${theme}`).toEqual([]);
    }
  }
}
