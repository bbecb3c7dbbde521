export { explainHealth } from './explain.js';
export { remapForHealth } from './remap.js';
export { HEALTHY_SCORE, SCORE_NAMES, scoreHealth, weakScores } from './scores.js';
