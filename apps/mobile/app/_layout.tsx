export { default, unstable_settings } from '../src/application/root-layout';
