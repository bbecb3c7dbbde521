import account from './account.json';
import collections from './collections.json';
import common from './common.json';
import contrast from './contrast.json';
import detail from './detail.json';
import editor from './editor.json';
import explore from './explore.json';
import exportStrings from './exports.json';
import extract from './extract.json';
import handoff from './handoff.json';
import health from './health.json';
import licenses from './licenses.json';
import pro from './pro.json';
import recolor from './recolor.json';
import scenes from './scenes.json';
import settings from './settings.json';
import sync from './sync.json';
import vision from './vision.json';
import visualizer from './visualizer.json';

export default {
  account,
  collections,
  common,
  contrast,
  detail,
  editor,
  explore,
  exports: exportStrings,
  extract,
  handoff,
  health,
  licenses,
  pro,
  recolor,
  scenes,
  settings,
  sync,
  vision,
  visualizer
};
