export { default } from '../../../src/features/deletion/delete-memorial-screen';
