export { default } from '../src/features/plan/plan-screen';
