/**
 * Installs every native double beneath the libraries' real JavaScript, and gives each test an empty device.
 * A test file imports this before anything from src/platform/.
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AppState, NativeModules, Platform } from 'react-native';

import { fakeAppState, resetFakeActivities } from './activities';
import { backgroundActionsModule, resetFakeService } from './backgroundActionsModule';
import { EXPO_MODULES, resetExpoModules } from './expoModules';
import { resetFakeServer } from './fakeServer';
import { fileAccessModule } from './fileAccessModule';
import { resetFakeScreen } from './keepAwakeModule';
import { nativeState, resetNativeState } from './nativeState';
import { permissionsModule, resetFakePermissions } from './permissionsModule';
import { reactNativeFsModule } from './reactNativeFsModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const REACT_NATIVE_MODULES = {
  FileAccess: fileAccessModule,
  PermissionsAndroid: permissionsModule,
  QuickBase64: {
    base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
  },
  RNCWebViewModule: {},
  ReactNativeFs: reactNativeFsModule,
  RNBackgroundActions: backgroundActionsModule,
};

// jest-expo prefers a package's own mock, and expo-file-system's enforces none of Android's rules.
const expoModulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoModulesCore.requireNativeModule;
expoModulesCore.requireNativeModule = (name: string) => EXPO_MODULES[name] ?? requirePresetModule(name);

Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(REACT_NATIVE_MODULES));
Object.defineProperty(Platform, 'Version', { get: () => nativeState.apiLevel });
Object.defineProperties(AppState, {
  currentState: { get: () => fakeAppState.currentState },
  addEventListener: { value: fakeAppState.addEventListener },
});

beforeEach(async () => {
  resetNativeState(fs.mkdtempSync(path.join(os.tmpdir(), 'bifold-device-')));
  resetFakeActivities();
  resetFakePermissions();
  resetFakeScreen();
  resetFakeServer();
  resetFakeService();
  resetExpoModules();
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
});

afterEach(() => fs.rmSync(nativeState.rootDirectory, { recursive: true }));
