export { default } from '../src/features/scanner/scanner-screen';
