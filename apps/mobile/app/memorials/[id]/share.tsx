export { default } from '../../../src/features/sharing/share-screen';
