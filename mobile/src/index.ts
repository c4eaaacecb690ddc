export { createApp, NotConfigured } from './app/createApp';
