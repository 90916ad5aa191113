import AxeBuilder from '@axe-core/playwright';
import {expect, test as e2eTest} from './fixtures';

export {expect};

const VIEWPORT_HEIGHTS = {320: 640, 390: 844, 1024: 768};
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);

/** Runs against the seeded sample data. Each capture also checks the screen with axe. */
export const test = e2eTest.extend({
  serverEnvironment: [{SEED: 'true'}, {scope: 'worker'}],
  viewport: {width, height: VIEWPORT_HEIGHTS[width] ?? 844},
  deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
  appQuery: 'app&insets',
  captureScreen: ({page: defaultPage}, provide) =>
    provide(async (name, page = defaultPage) => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(350);
      await page.screenshot({
        path: `build/screenshots/${width}/${name}.png`,
        style: '.push-banner {display: none}',
      });
      const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
      const seriousViolations = violations.filter(
        ({impact}) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          seriousViolations.map(
            ({id, nodes}) => `${id}: ${nodes[0].html.replace(/class="[^"]*"/g, '').slice(0, 240)}`,
          ),
          `axe violations on ${name}`,
        )
        .toEqual([]);
    }),
  captureEmail: ({context}, provide) =>
    provide(async (name, email) => {
      const page = await context.newPage();
      await page.setContent(email.html);
      await page.screenshot({path: `build/screenshots/${width}/${name}.png`, fullPage: true});
      await page.close();
    }),
});
