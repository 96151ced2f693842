export { reviewCommand } from './review/command';
