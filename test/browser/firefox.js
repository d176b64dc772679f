// Drives Debian's Firefox, which speaks WebDriver BiDi and so needs Puppeteer.
import { launch } from 'puppeteer-core';
import { findBrowser } from './harness.js';

const QUIET = {
  // The test's server has a numeric address, so with no look-ups nothing else can be called.
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'app.update.disabledForTesting': true,
  'app.normandy.enabled': false,
  'browser.region.update.enabled': false,
  'browser.safebrowsing.malware.enabled': false,
  'browser.safebrowsing.phishing.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.usage.uploadEnabled': false,
  'toolkit.telemetry.enabled': false,
  'toolkit.telemetry.unified': false,
  'dom.push.connection.enabled': false,
  'extensions.update.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
};

function isUncovered(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

/** Opens `url` in a new profile, closed after the test. `faults` collects what the page throws. */
export async function openFirefox(test, url) {
  const browser = await launch({
    browser: 'firefox',
    executablePath: findBrowser(['firefox-esr', 'firefox'], 'FIREFOX'),
    extraPrefsFirefox: QUIET,
    defaultViewport: { width: 500, height: 800 },
  });
  test.after(() => browser.close());
  const page = await browser.newPage();
  const faults = [];
  // Zod tries `eval` once to learn whether it may, and Firefox reports the refusal.
  page.on('pageerror', ({ message }) => message.includes('blocked a JavaScript eval') || faults.push(message));
  await page.goto(url);

  /** The last element that shows, whose label or else text starts with `words`. Screens beneath stay in the page, hidden. */
  const find = (selector, words) =>
    page.waitForFunction(
      (among, start) =>
        [...document.querySelectorAll(among)]
          .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'))
          .findLast((element) => (element.ariaLabel ?? element.textContent).startsWith(start)),
      { polling: 100 },
      selector,
      words,
    );

  return {
    page,
    faults,
    see: (words) => find('[aria-label], [dir]', words),
    async tap(name) {
      const button = await find('button, [role=button], [role=tab]', name);
      await button.scrollIntoView();
      // A screen that has just opened is shielded from the second half of a double tap.
      await page.waitForFunction(isUncovered, { polling: 100 }, button);
      await button.click();
    },
    async fill(values) {
      for (const [label, text] of Object.entries(values)) await (await find('input, textarea', label)).type(text);
    },
  };
}
