import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {EngineCallLog} from '../haptics/EngineCallLog';
import type {SimulatedDevice} from '../simulatedDevice';
import {EnginePlot} from './EnginePlot';

const SELECT_FIELDS = [
  {
    key: 'engineKind',
    label: 'Haptic engine',
    values: ['layered', 'envelope', 'waveform', 'none'],
  },
  {
    key: 'outputRoute',
    label: 'Output route',
    values: ['speaker', 'headphones', 'bluetooth'],
  },
  {key: 'network', label: 'Network', values: ['wifi', 'cellular', 'offline']},
  {key: 'camera', label: 'Camera', values: ['granted', 'denied', 'missing']},
] as const;

const CHECKBOX_FIELDS = [
  {key: 'isBackgrounded', label: 'App in background'},
  {key: 'isVolumeZero', label: 'Volume at zero'},
  {key: 'isPowerSaveEnabled', label: 'Power saving'},
  {key: 'isLocalNetworkDenied', label: 'Local network denied'},
  {key: 'isStorageLow', label: 'Low storage'},
  {key: 'isLandscape', label: 'Landscape'},
] as const;

interface DevicePanelProps {
  device: SimulatedDevice;
  callLog: EngineCallLog;
}

export function DevicePanel({device, callLog}: DevicePanelProps): ReactElement {
  const state = useStore(device);

  useEffect(() => {
    document.body.classList.toggle('landscape', state.isLandscape);
  }, [state.isLandscape]);

  return (
    <>
      <h2>What the engine receives</h2>
      <EnginePlot callLog={callLog} />
      <h2>Simulated phone</h2>
      {SELECT_FIELDS.map(({key, label, values}) => (
        <label key={key}>
          {label}
          <select
            value={state[key]}
            onChange={({target}) => device.setState({[key]: target.value})}>
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      {CHECKBOX_FIELDS.map(({key, label}) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={state[key]}
            onChange={({target}) => device.setState({[key]: target.checked})}
          />
        </label>
      ))}
      <label>
        Screen kept awake{' '}
        <output>{state.isScreenKeptAwake ? 'yes' : 'no'}</output>
      </label>
    </>
  );
}
