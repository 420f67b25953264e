export { default } from '../../../src/features/exports/export-screen';
