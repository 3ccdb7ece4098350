/**
 * What the three file libraries import from `react-native` and `expo-modules-core`. A benchmark's bundle aliases
 * both packages to this file, and so runs the real providers in plain Node.
 */
import { expoFileSystemModule } from './expoFileSystemModule';
import { fileAccessModule } from './fileAccessModule';
import { reactNativeFsModule } from './reactNativeFsModule';

const NATIVE_MODULES = {
  FileSystem: expoFileSystemModule,
  FileAccess: fileAccessModule,
  ReactNativeFs: reactNativeFsModule,
};

export const requireNativeModule = (name: string) => NATIVE_MODULES[name];
export const TurboModuleRegistry = { getEnforcing: requireNativeModule };
export const Platform = { OS: 'android' };
export const NativeModule = Object;
export const UnavailabilityError = Error;
export const uuid = { v4: () => crypto.randomUUID() };
