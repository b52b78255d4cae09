// Only iOS needs anything more than a second modal.
export { Layer as TopLayer } from './layer';
