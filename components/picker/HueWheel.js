import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Wheel from 'react-native-wheel-color-picker';
import { normalizeHex } from '../../libs/color/index.js';

/**
 * The wheel rounds each color that it is given and reports that as a change. So only what it
 * reports during a touch counts, and its own colors are never handed back to it.
 */
export default function HueWheel({ hex, onChange }) {
  const { t } = useTranslation();
  const [{ seed, known }, setShown] = useState({ seed: { hex, turn: 0 }, known: hex });
  if (hex !== known) setShown({ seed: { hex, turn: seed.turn + 1 }, known: hex });

  // The color under a new touch is reported just before the touch itself is.
  const touch = useRef({ isDown: false, firstColor: null });
  const forgetTouch = () => void (touch.current = { isDown: false, firstColor: null });
  useEffect(forgetTouch, [seed]);

  function report(color) {
    if (!touch.current.isDown) return void (touch.current.firstColor = color);
    const picked = normalizeHex(color);
    if (!picked) return;
    setShown({ seed, known: picked });
    onChange(picked);
  }

  function startTouch() {
    touch.current.isDown = true;
    report(touch.current.firstColor);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.picker.wheelLabel')}
      onStartShouldSetResponderCapture={forgetTouch}
      style={styles.frame}
    >
      <Wheel
        key={seed.turn}
        row
        noSnap
        useNativeLayout
        color={seed.hex}
        swatches={false}
        thumbSize={28}
        sliderSize={44}
        gapSize={24}
        onInteractionStart={startTouch}
        onColorChange={report}
        onColorChangeComplete={forgetTouch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 260, height: 190, alignSelf: 'center', touchAction: 'none', userSelect: 'none' }
});
