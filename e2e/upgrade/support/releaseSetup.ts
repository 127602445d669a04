export { buildRelease as default } from './Release';
