export { default } from '../../src/application/tabs-layout';
