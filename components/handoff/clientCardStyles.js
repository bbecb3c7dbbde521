import { THEMES } from '../../constants/theme.js';
import { CARD } from '../../libs/swatches/card.js';

// The card is a document, so it is light whatever the phone's theme.
const { colors, fonts } = THEMES.light;
const GUTTER = 16;

/** The card's styles at any size: `unit` is its width over CARD.width. */
export function clientCardStyles(unit) {
  const type = (fontFamily, size, color = colors.text) => ({
    fontFamily,
    color,
    fontSize: size * unit,
    lineHeight: size * 1.3 * unit
  });
  const row = { flexDirection: 'row', alignItems: 'center' };
  const spread = { flexDirection: 'row', justifyContent: 'space-between' };
  const rounded = { borderRadius: 12 * unit, overflow: 'hidden' };

  return {
    page: { paddingHorizontal: CARD.margin * unit, backgroundColor: colors.panel },
    head: { height: CARD.head * unit, justifyContent: 'center', paddingTop: 12 * unit },
    title: { ...type(fonts.bold, 42), letterSpacing: -unit },
    longTitle: type(fonts.bold, 23),
    subtitle: type(fonts.regular, 16, colors.muted),
    rounded,
    edge: {
      ...rounded,
      position: 'absolute',
      inset: 0,
      borderWidth: unit,
      borderColor: colors.swatchEdge
    },
    band: { ...row, height: CARD.band * unit, gap: GUTTER * unit, paddingHorizontal: 24 * unit },
    fill: { flex: 1 },
    name: type(fonts.semibold, 21),
    longName: type(fonts.semibold, 14),
    hex: type(fonts.medium, 17),
    values: { width: 196 * unit, gap: 3 * unit },
    row,
    notation: { ...type(fonts.semibold, 11), width: 46 * unit },
    value: type(fonts.regular, 13),
    pairsHead: {
      ...spread,
      alignItems: 'baseline',
      height: CARD.pairsHead * unit,
      paddingTop: 44 * unit
    },
    heading: type(fonts.semibold, 21),
    note: type(fonts.regular, 14, colors.muted),
    pairs: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -GUTTER * unit },
    // A hair under its share, so that rounding never pushes the last one of a row down.
    pair: {
      width: `${99.96 / CARD.pairsInRow}%`,
      height: CARD.pair * unit,
      paddingRight: GUTTER * unit
    },
    samples: { ...rounded, flexDirection: 'row', height: 56 * unit, marginBottom: 6 * unit },
    sample: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    sampleText: type(fonts.semibold, 22),
    ratio: type(fonts.semibold, 14),
    small: type(fonts.regular, 12, colors.muted),
    foot: { ...spread, alignItems: 'center', height: CARD.foot * unit, marginTop: 'auto' },
    credit: type(fonts.semibold, 12, colors.accent)
  };
}
