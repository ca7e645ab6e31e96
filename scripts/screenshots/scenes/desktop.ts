import type {Page} from 'playwright-core';
import {
  openDesktopSession,
  playFrom,
  readPairingTexts,
  scanQrCode,
  typePairing,
} from '../../browser/desktopDriver';
import {
  pickFiles,
  pressControl,
  setDeviceState,
} from '../../browser/previewDriver';
import {spawnDesktopHost} from '../../browser/spawnDesktopHost';
import type {Scene, SceneContext} from '../Scene';

const DESKTOP_VIEWPORT = {width: 1280, height: 800};

interface HostSceneContext extends SceneContext {
  desktopPage: Page;
  stopServer(): void;
}

/** Runs `runScene` with the real host, its page, and the app on its Desktop session screen. */
function createHostScene(
  runScene: (context: HostSceneContext) => Promise<void>,
): Scene {
  return {
    runScene: async context => {
      const {url, stopServer} = await spawnDesktopHost();
      const isDark = await context.page.evaluate(
        () => matchMedia('(prefers-color-scheme: dark)').matches,
      );
      const desktopPage = await context.page
        .context()
        .browser()!
        .newPage({
          viewport: DESKTOP_VIEWPORT,
          colorScheme: isDark ? 'dark' : 'light',
        });
      try {
        await desktopPage.goto(url);
        await openDesktopSession(context.page);
        await runScene({...context, desktopPage, stopServer});
      } finally {
        stopServer();
        await desktopPage.close();
      }
    },
  };
}

const sessionScene = createHostScene(
  async ({page, desktopPage, captureScreen, stopServer}) => {
    await captureScreen('desktop-scanning');
    await captureScreen('desktop-page-empty', desktopPage);
    await scanQrCode(page, desktopPage);
    await page.getByText('Open a video or song on your computer.').waitFor();
    await captureScreen('desktop-connected-idle');

    await pressControl(desktopPage, 'Try the sample');
    await playFrom(desktopPage, 24000);
    await page.getByText(/^Playing/).waitFor();
    await captureScreen('desktop-connected');
    await captureScreen('desktop-page-playing', desktopPage);

    await setDeviceState(page, {isBackgrounded: true});
    await captureScreen('desktop-connecting');
    await setDeviceState(page, {isBackgrounded: false});
    await captureScreen('desktop-resume');

    await pressControl(page, 'Disconnect');
    await captureScreen('desktop-closed');
    await pressControl(page, 'Connect again');
    await page.getByText('Connected', {exact: true}).waitFor();
    stopServer();
    await captureScreen('desktop-lost');
    await captureScreen('desktop-page-stopped', desktopPage);
  },
);

const failureScene = createHostScene(
  async ({page, desktopPage, captureScreen, stopServer}) => {
    await pickFiles(
      desktopPage,
      'Choose a file',
      'test/fixtures/media/video.mp4',
    );
    await pressControl(desktopPage, 'Save haptic track');
    await captureScreen('desktop-page-track-saved', desktopPage);
    await pressControl(desktopPage, 'Done');
    await pickFiles(
      desktopPage,
      'Open a video or song',
      'test/fixtures/media/no-audio.mp4',
    );
    await desktopPage.getByRole('alert').waitFor();
    await captureScreen('desktop-page-error', desktopPage);

    const {addressText} = await readPairingTexts(desktopPage);
    await pressControl(page, 'Type the code instead');
    await typePairing(page, addressText, '482193');
    await pressControl(page, 'Connect');
    await captureScreen('desktop-wrong-code');
    stopServer();
    await setDeviceState(page, {isLocalNetworkDenied: true});
    await pressControl(page, 'Connect');
    await captureScreen('desktop-local-network-denied');
    await pressControl(page, 'Open Settings');
    await pressControl(page, 'Try again');
    await captureScreen('desktop-host-not-found');
  },
);

export const scenes: Scene[] = [
  sessionScene,
  failureScene,
  {
    deviceState: {camera: 'denied'},
    runScene: async ({page, captureScreen}) => {
      await openDesktopSession(page);
      await typePairing(page, '192.168.1.24', '4821');
      await captureScreen('desktop-camera-denied');
    },
  },
  {
    deviceState: {camera: 'missing', network: 'cellular'},
    runScene: async ({page, captureScreen}) => {
      await openDesktopSession(page);
      await captureScreen('desktop-no-wifi');
      await pressControl(page, 'Continue');
      await captureScreen('desktop-no-camera');
      await pressControl(page, 'Where is the code?');
      await captureScreen('desktop-help');
    },
  },
];
