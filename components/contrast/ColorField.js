import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themed } from '../../hooks/useTheme.js';
import ColorStrip from '../ColorStrip.js';
import HexField from '../HexField.js';
import PickerSheet from '../picker/PickerSheet.js';
import Tappable from '../Tappable.js';

/** One `side` of the pair, 'text' or 'background': its HEX, and a swatch that opens the picker. */
export default function ColorField({ side, hex, onChange, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPicking, setPicking] = useState(false);
  const label = t(`contrast.field.${side}`);

  const swatch = (
    <Tappable
      label={t(`contrast.pick.${side}`)}
      onPress={() => setPicking(true)}
      style={styles.target}
    >
      <ColorStrip rounded hexes={[hex]} height={32} />
    </Tappable>
  );

  return (
    <>
      <HexField
        label={label}
        value={hex}
        trailing={swatch}
        onChange={onChange}
        style={style}
        inputStyle={styles.input}
      />
      <PickerSheet
        visible={isPicking}
        title={label}
        hex={hex}
        onClose={() => setPicking(false)}
        onConfirm={(picked) => {
          setPicking(false);
          onChange(picked);
        }}
      />
    </>
  );
}

const useStyles = themed(({ fonts, size, space, type }) => ({
  target: { width: size.touch, padding: space.xs + space.xxs },
  // Tight enough for the widest HEX to fit beside the swatch in a 360 pt window.
  input: {
    paddingLeft: space.sm,
    paddingRight: 0,
    marginRight: -space.xs,
    fontFamily: fonts.medium,
    fontSize: type.body.fontSize
  }
}));
