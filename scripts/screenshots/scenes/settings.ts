import {getControl, pressControl} from '../../browser/previewDriver';
import type {Scene} from '../Scene';

export const scenes: Scene[] = [
  {
    deviceState: {outputRoute: 'bluetooth'},
    runScene: async ({page, captureScreen}) => {
      await pressControl(page, 'Settings', 'tab');
      await pressControl(page, 'Bluetooth delay: Manual', 'radio');
      await getControl(page, 'Vibration', 'heading').scrollIntoViewIfNeeded();
      await captureScreen('settings');

      await pressControl(page, 'What am I feeling?');
      await captureScreen('settings-feeling-guide');
      await pressControl(page, "I can't feel anything");
      await captureScreen('settings-vibration-checklist');
      await page.keyboard.press('Escape');

      await pressControl(page, 'Check the timing');
      await pressControl(page, 'Start');
      await captureScreen('settings-timing-check');
      await pressControl(page, 'Back');

      await page.getByText('Version').scrollIntoViewIfNeeded();
      await captureScreen('settings-scrolled');
      await pressControl(page, 'Licences');
      await pressControl(page, 'PFFFT');
      await captureScreen('settings-licences');
    },
  },
];
