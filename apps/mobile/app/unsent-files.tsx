export { default } from '../src/features/media-editor/orphaned-uploads-screen';
