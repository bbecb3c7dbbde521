import { useId, useRef } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';

const THUMB = 28;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1
};

/** A whole number from 0 to `max`, over a track that runs through the colors `stops`. */
export default function GradientSlider({
  label,
  value,
  max,
  unit = '',
  stops,
  thumbHex,
  onChange
}) {
  const styles = useStyles();
  const gradientId = useId().replace(/\W/g, '');
  const box = useRef({ left: 0, width: 0 });

  function set(wanted) {
    const next = Math.min(max, Math.max(0, Math.round(wanted)));
    if (next !== value) onChange(next);
  }
  const step = (name) => name in STEPS && set(value + STEPS[name]);
  const follow = ({ nativeEvent }) =>
    set(((nativeEvent.pageX - box.current.left - THUMB / 2) / (box.current.width - THUMB)) * max);

  function grab(event) {
    box.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
    // Keeps Android's scroll view from taking over the touch.
    return true;
  }

  return (
    <View>
      <View aria-hidden style={styles.caption}>
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <AppText variant="label" tabular>
          {value + unit}
        </AppText>
      </View>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={value + unit}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
        onLayout={({ nativeEvent }) => (box.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={follow}
        style={styles.target}
      >
        <View style={styles.track}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                {stops.map((hex, index) => (
                  <Stop key={index} offset={index / (stops.length - 1)} stopColor={hex} />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        <View style={styles.rail}>
          <View
            style={[styles.thumb, { left: `${(value / max) * 100}%`, backgroundColor: thumbHex }]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, radius, shadow, size, space }) => ({
  caption: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -space.xs,
    userSelect: 'none'
  },
  target: { height: size.touch, justifyContent: 'center', touchAction: 'none', userSelect: 'none' },
  track: {
    height: 20,
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    pointerEvents: 'none'
  },
  rail: { position: 'absolute', left: 0, right: THUMB, height: THUMB, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderWidth: 3,
    borderColor: colors.thumb,
    borderRadius: radius.round,
    ...shadow.thumb
  }
}));
