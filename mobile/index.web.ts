import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { browserDevice } from '@/services/platform/browser/browser-device';
import { becomeOnlyTab } from '@/services/platform/browser/only-tab';
import './global.css';

// The server that serves the web version is its API, unless another is named.
const serverUrl = process.env.EXPO_PUBLIC_WEB_SERVER_URL ?? location.origin;

registerRootComponent(createApp(browserDevice(serverUrl), becomeOnlyTab));
