export * from './app';
export * from './audit';
export * from './backend';
export * from './network';
export * from './phone';
export * from './screen-reader';
export * from './user';
export { SAMPLE_SIGN_INS } from '../../../server/sample/facts';
export * from './stored';
