import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App.js';
import { createAppStore } from '#store/index.js';

const store = createAppStore();

registerRootComponent(() => createElement(App, { store }));
