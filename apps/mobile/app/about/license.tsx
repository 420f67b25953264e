export { default } from '../../src/features/about/license-screen';
