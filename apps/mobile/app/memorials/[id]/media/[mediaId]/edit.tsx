export { default } from '../../../../../src/features/media-editor/media-item-screen';
