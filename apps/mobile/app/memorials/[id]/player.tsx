export { default } from '../../../src/features/player/player-screen';
