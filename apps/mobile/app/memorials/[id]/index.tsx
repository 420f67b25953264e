export { default } from '../../../src/application/memorial/memorial-screen';
