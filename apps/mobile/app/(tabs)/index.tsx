export { default } from '../../src/application/home/home-screen';
