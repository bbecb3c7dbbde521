// What library entries are tagged with, in the order that the filters offer them.

export const MOODS = [
  'calm',
  'warm',
  'cool',
  'cheerful',
  'energetic',
  'playful',
  'romantic',
  'dreamy',
  'cozy',
  'fresh',
  'elegant',
  'bold',
  'moody',
  'mysterious',
  'nostalgic',
  'serious'
];

export const STYLES = [
  'pastel',
  'vibrant',
  'muted',
  'earthy',
  'neutral',
  'dark',
  'light',
  'neon',
  'jewel',
  'monochrome',
  'minimal',
  'modern',
  'retro',
  'vintage',
  'luxury',
  'natural'
];

export const INDUSTRIES = [
  'tech',
  'finance',
  'health',
  'wellness',
  'beauty',
  'fashion',
  'food',
  'hospitality',
  'travel',
  'sports',
  'kids',
  'education',
  'entertainment',
  'interiors',
  'environment',
  'construction'
];
