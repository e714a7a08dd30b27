import { App } from '@fuelmark/frontend/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from './app/createBrowserServices';
import { createPhoneServices } from './app/createPhoneServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
