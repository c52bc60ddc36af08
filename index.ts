import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/app';
import { createNativePlatform } from '@/platform/native-platform';
import { NewestRootOnly } from '@/platform/newest-root-only';

const platform = createNativePlatform();

registerRootComponent(() => createElement(NewestRootOnly, null, createElement(App, { platform })));
