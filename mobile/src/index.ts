export { createApp, NotConfigured } from './root/createApp';
