/** The standard schemes, as turns of the color wheel in degrees. */
export const SCHEMES = {
  analogous: [0, 30, 330],
  complementary: [0, 180],
  split: [0, 150, 210],
  triadic: [0, 120, 240],
  square: [0, 90, 180, 270]
};
