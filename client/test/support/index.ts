import './test-lifecycle';

export { getTestNow } from '../../../server/dev/test-clock';
export * from './accounts';
export * from './addresses';
export * from './api';
export * from './clocks';
export * from './dates';
export { device } from './device';
export * from './interactions';
export * from './network';
export * from './render-app';
export * from './storage';
