export { HEALTHY_SCORE, SCORE_NAMES, scoreHealth, weakScores } from './scores.js';
