import type {Scene} from '../Scene';

export const scenes: Scene[] = [
  {
    deviceState: {engineKind: 'none'},
    runScene: ({captureScreen}) => captureScreen('device-check'),
  },
];
