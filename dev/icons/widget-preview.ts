// Renders the picture in Android's widget picker from the real layout. Run `npm run build:dev-app` first.
import { chromium } from '@playwright/test';
import { systemChromium } from '../chromium.ts';

const WIDGET = '[data-testid=widget-usual-medium]';
const ALONE = `html, body { background: none !important } * { visibility: hidden } ${WIDGET} * { visibility: visible } ${WIDGET} { visibility: visible }`;

const browser = await chromium.launch(systemChromium());
const page = await browser.newPage({ deviceScaleFactor: 2, reducedMotion: 'reduce' });
await page.route('**/*', (route) => {
  const path = decodeURIComponent(new URL(route.request().url()).pathname);
  return route.fulfill({ path: `dev/app/dist${path === '/' ? '/index.html' : path}` });
});
await page.goto('http://localhost/');
await page.getByLabel('Dev tools').click();
for (const name of ['Widget', 'en']) await page.getByRole('radio', { name, exact: true }).click();
await page
  .locator(WIDGET)
  .screenshot({ path: 'apps/mobile/assets/widget-preview.png', omitBackground: true, style: ALONE });
await browser.close();
