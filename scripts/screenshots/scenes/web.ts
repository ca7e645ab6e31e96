import type {Page} from 'playwright-core';
import {
  getControl,
  pressControl,
  setDeviceState,
} from '../../browser/previewDriver';
import {startSiteServer, type SiteServer} from '../../web/startSiteServer';
import {getSiteFrame, submitAddress} from '../../web/webTabDriver';
import type {Scene, SceneContext} from '../Scene';

function createArticle(title: string): string {
  return `<!doctype html><title>${title}</title>
    <body style="margin: 16px; font: 16px/1.5 system-ui"><h2>${title}</h2>
    <p>New short films every week, all with captions.</p>`;
}

async function startFilmSite(): Promise<SiteServer> {
  const site = await startSiteServer();
  site.setRoute('/trailers', createArticle('Trailers'));
  site.setRoute(
    '/broken',
    createArticle('The long voyage home across the winter sea, part two') +
      '<link rel="haptic-track" href="missing.json">',
  );
  site.setRoute('/unanswered', () => {});
  site.setRoute('/unreachable', request => request.socket.destroy());
  // A frame can neither crash nor fail TLS on demand, so these pages report it themselves.
  for (const reason of ['crashed', 'insecure']) {
    site.setRoute(
      `/${reason}`,
      `<script>parent.postMessage({type: 'failure', reason: '${reason}'}, '*')</script>`,
    );
  }
  return site;
}

async function changeAddress(page: Page, url: string): Promise<void> {
  await pressControl(page, /^Web address:/);
  await submitAddress(page, url);
}

async function captureDemoPage({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  await pressControl(page, 'Web', 'tab');
  await captureScreen('web-start-empty');
  await submitAddress(page, 'cat videos');
  await captureScreen('web-address-error');
  await pressControl(page, 'Try a haptic page');
  await getControl(page, 'Turn on haptics').waitFor();
  await captureScreen('web-tip');
  await pressControl(page, 'Turn on haptics');
  await getSiteFrame(page).getByRole('slider').fill('14.4');
  await getSiteFrame(page).getByRole('button', {name: 'Play'}).click();
  await captureScreen('web-vibrating');
  await pressControl(page, 'Add bookmark');
}

async function captureSiteStates(
  {page, captureScreen}: SceneContext,
  {origin}: SiteServer,
): Promise<void> {
  await changeAddress(page, `${origin}/trailers`);
  await page.getByText('This page has no haptics.').waitFor();
  await pressControl(page, 'Add bookmark');
  await changeAddress(page, `${origin}/broken`);
  await page.getByText("This site's haptics couldn't be loaded.").waitFor();
  await captureScreen('web-track-failed');
  await pressControl(page, 'Add bookmark');
  await pressControl(page, 'Back');
  await captureScreen('web-no-haptics');
  await pressControl(page, /^Web address:/);
  await captureScreen('web-address-editor');
  await submitAddress(page, `${origin}/unanswered`);
  await captureScreen('web-loading');
  for (const reason of ['crashed', 'insecure', 'unreachable']) {
    await changeAddress(page, `${origin}/${reason}`);
    await getControl(page, 'Try again').waitFor();
    await captureScreen(`web-${reason}`);
  }
  await setDeviceState(page, {network: 'offline'});
  await pressControl(page, 'Try again');
  await captureScreen('web-offline');
}

async function captureBookmarks({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  await pressControl(page, /^Web address:/);
  await pressControl(page, 'Start page');
  await captureScreen('web-start-offline');
  await setDeviceState(page, {network: 'wifi'});
  await captureScreen('web-start');
  await pressControl(page, 'More for Trailers');
  await captureScreen('web-bookmark-menu');
  await pressControl(page, 'Delete');
  await getControl(page, 'Cancel').waitFor();
  await captureScreen('web-bookmark-delete');
}

export const scenes: Scene[] = [
  {
    runScene: async context => {
      const site = await startFilmSite();
      try {
        await captureDemoPage(context);
        await captureSiteStates(context, site);
        await captureBookmarks(context);
      } finally {
        site.stopServer();
      }
    },
  },
  {
    deviceState: {engineKind: 'none'},
    runScene: async ({page, captureScreen}) => {
      await pressControl(page, 'Look around anyway');
      await pressControl(page, 'Web', 'tab');
      await captureScreen('web-start-no-engine');
      await pressControl(page, 'Try a haptic page');
      await captureScreen('web-no-engine');
    },
  },
];
