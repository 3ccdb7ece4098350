import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type DeviceState, PICKER_OUTCOMES, SD_CARD_STATES } from '../device/DeviceState';
import type { FakeDevice } from '../device/FakeDevice';

const PANEL_ID = 'device-controls';

const CHECKBOXES = [
  { key: 'areServersUp', label: 'Sample servers answer' },
  { key: 'hasPermission', label: 'All files access' },
  { key: 'grantsPermission', label: 'Grant it when asked' },
  { key: 'hasViewerApp', label: 'An app can open files' },
] as const;

const SELECT_CONTROLS = [
  { key: 'sdCard', label: 'SD card state', options: SD_CARD_STATES },
  { key: 'pickerOutcome', label: 'Folder picker result', options: PICKER_OUTCOMES },
  { key: 'remoteLatencyMs', label: 'Server latency in ms', options: [0, 40, 500] },
] as const;

interface DeviceControlsProps {
  device: FakeDevice;
  onRestart(): void;
}

/** A handle in the left margin, outside the app's controls, that opens the fake device's settings. */
export function DeviceControls({ device, onRestart }: DeviceControlsProps): ReactElement {
  const state = useStore(device.state);
  const changeState = (changes: Partial<DeviceState>) => device.state.setState(changes);

  return (
    <>
      <button
        className="preview-handle"
        aria-label="Preview controls"
        title="Preview controls"
        popoverTarget={PANEL_ID}
      />
      <div id={PANEL_ID} popover="auto" className="preview-panel">
        <header>
          <h2>Preview controls</h2>
          <button onClick={onRestart}>Kill and restart the app</button>
        </header>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={!state.isOnline}
            onChange={({ target }) => changeState({ isOnline: !target.checked })}
          />
        </label>
        {CHECKBOXES.map(({ key, label }) => (
          <label key={key}>
            {label}
            <input
              type="checkbox"
              checked={state[key]}
              onChange={({ target }) => changeState({ [key]: target.checked })}
            />
          </label>
        ))}
        {SELECT_CONTROLS.map(({ key, label, options }) => (
          <label key={key}>
            {label}
            <select
              value={state[key]}
              onChange={({ target }) => changeState({ [key]: options[target.selectedIndex] })}
            >
              {options.map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
        <p>The Esc key is Android’s Back button on the main screen.</p>
      </div>
    </>
  );
}
