import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createAndroidPlatform } from '@/platform/createAndroidPlatform';

// One platform per process: Android can recreate the activity, and so the root component, while a job runs.
const platform = createAndroidPlatform();

registerRootComponent(() => createElement(App, { platform }));
