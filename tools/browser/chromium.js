import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { delimiter, extname, join } from 'node:path';
import { chromium } from 'playwright-core';

const WEB_BUILD = join(import.meta.dirname, '../../dist');
const TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or name it in CHROMIUM.');
  return found;
}

function serveBuild(request, response) {
  const { pathname } = new URL(request.url, 'http://localhost');
  const file = join(WEB_BUILD, pathname === '/' ? 'index.html' : pathname);
  if (!existsSync(file)) return response.writeHead(404).end();
  response.writeHead(200, { 'content-type': TYPES[extname(file)] ?? 'application/octet-stream' });
  response.end(readFileSync(file));
}

/** Serves the exported web build on loopback and starts Chromium. */
export async function startBrowser() {
  if (!existsSync(WEB_BUILD)) throw new Error('There is no web build. Run "npm run export" first.');
  const server = createServer(serveBuild);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const browser = await chromium.launch({ executablePath: findChromium() });

  /** A page at phone size. `phoneState` is the simulated phone to start from, or else a new one. */
  async function openPreview({ phoneState, ...options } = {}) {
    const page = await browser.newPage({
      viewport: { width: 360, height: 740 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      ...options,
    });
    page.setDefaultTimeout(15_000);
    if (phoneState) {
      const plant = (text) => (localStorage.simulatedPhone ??= text);
      await page.addInitScript(plant, JSON.stringify(phoneState));
    }
    await page.goto(`http://127.0.0.1:${server.address().port}/`);
    return page;
  }

  async function stop() {
    await browser.close();
    server.close();
  }

  return { openPreview, stop };
}
