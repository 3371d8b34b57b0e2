import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '@/app/create-app';
import { phoneServerUrl } from '@/environment/server-url';
import { phoneDevice } from '@/services/platform/phone/phone-device';
import './global.css';

const config = Constants.expoConfig;

registerRootComponent(
  createApp(phoneDevice(phoneServerUrl(config?.extra?.serverUrl, config?.hostUri))),
);
