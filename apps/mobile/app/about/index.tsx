export { default } from '../../src/features/about/about-screen';
