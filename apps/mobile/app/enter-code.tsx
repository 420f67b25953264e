export { default } from '../src/features/scanner/enter-code-screen';
