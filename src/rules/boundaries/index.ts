export { locate } from './locate';
export { isNearLine } from './nearLine';
export { neighborsOf } from './neighbors';
