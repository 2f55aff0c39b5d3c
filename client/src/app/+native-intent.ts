export { redirectSystemPath } from '../utils/system-links';
