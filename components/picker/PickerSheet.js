import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { themed } from '../../hooks/useTheme.js';
import Sheet from '../Sheet.js';
import UnderlineTabs from '../UnderlineTabs.js';
import HslSliders from './HslSliders.js';
import HueWheel from './HueWheel.js';
import PickerFooter from './PickerFooter.js';
import { createPickerStore } from './pickerStore.js';
import RgbSliders from './RgbSliders.js';

const METHODS = ['hsl', 'rgb', 'wheel'];

function ColorControls({ store, method }) {
  const { hex, hsl, setHex, setHsl } = useStore(store);
  if (method === 'hsl') return <HslSliders hex={hex} hsl={hsl} onChange={setHsl} />;
  if (method === 'rgb') return <RgbSliders hex={hex} onChange={setHex} />;
  return <HueWheel hex={hex} onChange={setHex} />;
}

function OpenPicker({ title, hex: initialHex, method, onMethod, onPreview, onConfirm, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [store] = useState(() => createPickerStore(initialHex));
  useEffect(() => store.subscribe(({ hex }) => onPreview?.(hex)), [onPreview, store]);

  function confirmColor() {
    const { hex, inputStatus, setInputStatus } = store.getState();
    if (inputStatus === 'valid') onConfirm(hex);
    else setInputStatus('rejected');
  }

  return (
    <Sheet
      visible
      clear={!!onPreview}
      title={title ?? t('common.picker.title')}
      footer={<PickerFooter store={store} initialHex={initialHex} onConfirm={confirmColor} />}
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
      <View style={styles.controls}>
        <ColorControls store={store} method={method} />
      </View>
    </Sheet>
  );
}

/** Picks a color, starting from `hex`. Nothing changes until `onConfirm(hex)`; the caller closes it. */
export default function PickerSheet({ visible, ...props }) {
  const [method, setMethod] = useState(METHODS[0]);
  return visible ? <OpenPicker method={method} onMethod={setMethod} {...props} /> : null;
}

const useStyles = themed(({ space }) => ({
  tabs: { marginTop: -space.sm },
  controls: { minHeight: 190, justifyContent: 'space-between' }
}));
