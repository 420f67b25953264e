export { default } from '../../../../src/features/comments/composer-screen';
