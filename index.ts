import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/app';
import { createNativePlatform } from '@/platform/native-platform';

const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { platform }));
