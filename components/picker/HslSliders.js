import { useTranslation } from 'react-i18next';
import { hslToHex } from '../../libs/color/index.js';
import GradientSlider from './GradientSlider.js';

const RAINBOW = [0, 60, 120, 180, 240, 300, 360].map((h) => hslToHex({ h, s: 1, l: 0.5 }));
const CHANNELS = [
  { key: 'h', max: 360, scale: 1, unit: '°' },
  { key: 's', max: 100, scale: 100, unit: '%', stopsAt: [0, 1] },
  { key: 'l', max: 100, scale: 100, unit: '%', stopsAt: [0, 0.5, 1] }
];

export default function HslSliders({ hex, hsl, onChange }) {
  const { t } = useTranslation();
  return CHANNELS.map(({ key, max, scale, unit, stopsAt }) => (
    <GradientSlider
      key={key}
      label={t(`common.picker.${key}`)}
      value={Math.round(hsl[key] * scale)}
      max={max}
      unit={unit}
      stops={stopsAt?.map((stop) => hslToHex({ ...hsl, [key]: stop })) ?? RAINBOW}
      thumbHex={hex}
      onChange={(value) => onChange({ ...hsl, [key]: value / scale })}
    />
  ));
}
