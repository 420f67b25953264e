export { default } from '../../src/application/memorial/memorial-link-screen';
