// Entry point of the browser preview: the real app, with stand-ins for the phone.
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createBrowserPlatform} from './createBrowserPlatform';
import {EngineCallLog} from './haptics/EngineCallLog';
import {DevicePanel} from './panel/DevicePanel';
import {createSimulatedDevice} from './simulatedDevice';
import {startStorageWorker} from './storage/startStorageWorker';

const device = createSimulatedDevice();
const callLog = new EngineCallLog();

window.tunefeltPreview = {
  getEngineCalls: () => callLog.getCalls(),
  setDeviceState: device.setState,
};

// A different engine is a different phone, so the app launches again.
device.subscribe((state, previousState) => {
  if (state.engineKind !== previousState.engineKind) {
    location.reload();
  }
});

createRoot(document.getElementById('panel')!).render(
  <DevicePanel device={device} callLog={callLog} />,
);

startStorageWorker().finally(() =>
  createRoot(document.getElementById('app')!).render(
    <App platform={createBrowserPlatform(device, callLog)} />,
  ),
);
