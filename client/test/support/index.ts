export * from './api';
export { device } from './device';
export * from './interactions';
export * from './network';
export * from './render-app';
