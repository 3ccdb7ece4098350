import { Platform } from 'react-native';

const API_LEVEL_BY_VERSION = { 11: 30, 13: 33, 15: 35 };

export function isAtLeastAndroid(version: keyof typeof API_LEVEL_BY_VERSION): boolean {
  return Number(Platform.Version) >= API_LEVEL_BY_VERSION[version];
}
