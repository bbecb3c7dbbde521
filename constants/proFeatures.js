/** Everything that Pro unlocks, in the order that the Paywall lists it. */
export const PRO_FEATURES = Object.freeze({
  slots: 'slots',
  contrastFix: 'contrastFix',
  remap: 'remap',
  scenes: 'scenes',
  recolor: 'recolor',
  artworkExport: 'artworkExport'
});
