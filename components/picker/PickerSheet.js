import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { hexToHsl, hslToHex } from '../../libs/color/index.js';
import ColorStrip from '../ColorStrip.js';
import HexField from '../HexField.js';
import IconButton from '../IconButton.js';
import Sheet from '../Sheet.js';
import Tappable from '../Tappable.js';
import UnderlineTabs from '../UnderlineTabs.js';
import HslSliders from './HslSliders.js';
import HueWheel from './HueWheel.js';
import RgbSliders from './RgbSliders.js';

const METHODS = ['hsl', 'rgb', 'wheel'];

function OpenPicker({ title, hex: startHex, method, onMethod, onPreview, onConfirm, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // HSL is kept beside the color, as white and black have no hue or saturation to come back to.
  const [{ hex, hsl }, setColor] = useState({ hex: startHex, hsl: hexToHsl(startHex) });
  const [typing, setTyping] = useState('valid');

  function pick(color) {
    setColor(color);
    setTyping('valid');
    onPreview?.(color.hex);
  }
  const pickHex = (next) => pick({ hex: next, hsl: hexToHsl(next) });
  const pickHsl = (next) => pick({ hex: hslToHex(next), hsl: next });
  const confirmColor = () => (typing === 'valid' ? onConfirm(hex) : setTyping('refused'));

  const footer = (
    <View style={styles.footer}>
      <HexField
        hideLabel
        value={hex}
        strict={typing === 'refused'}
        onChange={pickHex}
        onValidity={(isValid) => setTyping(isValid ? 'valid' : 'invalid')}
        maxFontSizeMultiplier={1.2}
        style={styles.hexField}
        inputStyle={styles.hexText}
      />
      <Tappable
        label={t('common.picker.revert', { hex: startHex })}
        onPress={() => pickHex(startHex)}
      >
        <ColorStrip rounded hexes={[startHex, hex]} height={50} style={styles.preview} />
      </Tappable>
      <IconButton
        filled
        icon="checkmark"
        label={t('common.picker.confirm')}
        onPress={confirmColor}
      />
    </View>
  );

  return (
    <Sheet
      visible
      clear={!!onPreview}
      title={title ?? t('common.picker.title')}
      footer={footer}
      onClose={onClose}
      // With `onPreview` the screen behind already shows the new color.
      onPressOutside={onPreview ? confirmColor : onClose}
    >
      <UnderlineTabs
        label={t('common.picker.method')}
        options={METHODS.map((value) => ({ value, label: t(`common.picker.${value}`) }))}
        value={method}
        onChange={onMethod}
        style={styles.tabs}
      />
      <View style={styles.method}>
        {method === 'hsl' && <HslSliders hex={hex} hsl={hsl} onChange={pickHsl} />}
        {method === 'rgb' && <RgbSliders hex={hex} onChange={pickHex} />}
        {method === 'wheel' && <HueWheel hex={hex} onChange={pickHex} />}
      </View>
    </Sheet>
  );
}

/** Picks a color, starting from `hex`. Nothing changes until `onConfirm(hex)`; the caller closes it. */
export default function PickerSheet({ visible, ...props }) {
  const [method, setMethod] = useState(METHODS[0]);
  return visible ? <OpenPicker method={method} onMethod={setMethod} {...props} /> : null;
}

const useStyles = themed(({ fonts, size, space }) => ({
  tabs: { marginTop: -space.sm },
  method: { minHeight: 190, justifyContent: 'space-between' },
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  hexField: { flex: 1 },
  hexText: { minHeight: size.button - 2, fontFamily: fonts.bold, fontSize: 20 },
  preview: { width: 64 }
}));
