export { default } from '../../src/features/about/licenses-screen';
