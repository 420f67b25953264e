export { default } from '../../../src/application/memorial/editor-screen';
