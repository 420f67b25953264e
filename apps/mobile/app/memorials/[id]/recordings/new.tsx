export { default } from '../../../../src/features/recorder/recorder-screen';
