export { default } from '../../src/features/deletion/recently-deleted-screen';
