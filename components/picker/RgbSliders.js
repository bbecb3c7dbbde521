import { useTranslation } from 'react-i18next';
import { hexToRgb, rgbToHex } from '../../libs/color/index.js';
import GradientSlider from './GradientSlider.js';

export default function RgbSliders({ hex, onChange }) {
  const { t } = useTranslation();
  const rgb = hexToRgb(hex);
  return Object.keys(rgb).map((key) => {
    const hexAt = (value) => rgbToHex({ ...rgb, [key]: value });
    return (
      <GradientSlider
        key={key}
        label={t(`common.picker.${key}`)}
        value={rgb[key]}
        max={255}
        stops={[hexAt(0), hexAt(255)]}
        thumbHex={hex}
        onChange={(value) => onChange(hexAt(value))}
      />
    );
  });
}
