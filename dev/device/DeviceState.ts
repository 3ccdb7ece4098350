import type { TreePickResult } from '@/lib/device/LocalStorageAccess';

/** `revoked` invalidates a saved tree; without one, it is the same as `needsGrant`. */
export const SD_CARD_STATES = ['needsGrant', 'writable', 'revoked', 'full', 'removed'] as const;
export const PICKER_OUTCOMES = ['granted', 'cancelled', 'wrongDirectory'] as const;

/** The conditions of the fake device that the preview's control and the tests can change. */
export interface DeviceState {
  isOnline: boolean;
  /** False makes the sample share and bucket unreachable while the device is online. */
  areServersUp: boolean;
  /** Added to each call to the sample share and bucket, and to each chunk. */
  remoteLatencyMs: number;
  hasPermission: boolean;
  /** The user's answer to the next request for All files access. */
  grantsPermission: boolean;
  sdCard: (typeof SD_CARD_STATES)[number];
  /** The user's answer to the next directory picker. */
  pickerOutcome: TreePickResult['outcome'];
  /** False leaves no app that can open a file. Archives never have one. */
  hasViewerApp: boolean;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isOnline: true,
  areServersUp: true,
  remoteLatencyMs: 0,
  hasPermission: true,
  grantsPermission: true,
  sdCard: 'needsGrant',
  pickerOutcome: 'granted',
  hasViewerApp: true,
};
