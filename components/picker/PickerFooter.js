import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { themed } from '../../hooks/useTheme.js';
import ColorStrip from '../ColorStrip.js';
import HexField from '../HexField.js';
import IconButton from '../IconButton.js';
import Tappable from '../Tappable.js';

/** The HEX field, a before and after that reverts to `initialHex`, and the confirm button. */
export default function PickerFooter({ store, initialHex, onConfirm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hex, inputStatus, setHex, setInputStatus } = useStore(store);
  return (
    <View style={styles.footer}>
      <HexField
        hideLabel
        value={hex}
        strict={inputStatus === 'rejected'}
        onChange={setHex}
        onValidity={(isValid) => setInputStatus(isValid ? 'valid' : 'invalid')}
        maxFontSizeMultiplier={1.2}
        style={styles.hexField}
        inputStyle={styles.hexText}
      />
      <Tappable
        label={t('common.picker.revert', { hex: initialHex })}
        onPress={() => setHex(initialHex)}
      >
        <ColorStrip rounded hexes={[initialHex, hex]} height={50} style={styles.preview} />
      </Tappable>
      <IconButton filled icon="checkmark" label={t('common.picker.confirm')} onPress={onConfirm} />
    </View>
  );
}

const useStyles = themed(({ fonts, size, space }) => ({
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  hexField: { flex: 1 },
  hexText: { minHeight: size.button - 2, fontFamily: fonts.bold, fontSize: 20 },
  preview: { width: 64 }
}));
