import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useExtraction, { toggleDot } from '../../hooks/useExtraction.js';
import useSlotNames from '../../hooks/useSlotNames.js';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import AppText from '../AppText.js';
import Tappable from '../Tappable.js';

const Band = memo(function Band({ index, color, name, isActive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hex, share, isPicked } = color;
  const ink = inkFor(hex);
  const origin = isPicked
    ? t('extract.picked')
    : t(share < 0.01 ? 'extract.tinyShare' : 'extract.share', { percent: Math.round(share * 100) });
  return (
    <Tappable
      label={[t('extract.color', { number: index + 1 }), hex, name, origin]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('extract.selectHint')}
      accessibilityState={{ selected: isActive }}
      onPress={() => toggleDot(index)}
      style={[styles.band, { backgroundColor: hex }]}
    >
      <View style={[styles.number, { borderColor: ink }, isActive && { backgroundColor: ink }]}>
        <AppText variant="tiny" color={isActive ? hex : ink} allowFontScaling={false}>
          {index + 1}
        </AppText>
      </View>
      <AppText variant="strong" color={ink} tabular style={styles.hex}>
        {hex}
      </AppText>
      <AppText variant="caption" color={ink} numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="label" color={ink} tabular>
        {origin}
      </AppText>
    </Tappable>
  );
});

/** A band for each dot, with its share of the photo. Tapping one selects its dot. */
export default function FoundColors() {
  const styles = useStyles();
  // Deferred, so that the dot and the loupe follow a drag without waiting for the bands.
  const colors = useDeferredValue(useExtraction((state) => state.colors));
  const activeIndex = useDeferredValue(useExtraction((state) => state.dragged ?? state.selected));
  const names = useSlotNames(colors);
  return (
    <View style={[styles.bands, styles.rounded]}>
      {colors.map((color, index) => (
        <Band
          key={index}
          index={index}
          color={color}
          name={names[index]}
          isActive={index === activeIndex}
        />
      ))}
      <View style={[styles.edge, styles.rounded]} />
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  bands: { flexGrow: 1, overflow: 'hidden' },
  rounded: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    pointerEvents: 'none'
  },
  band: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md
  },
  number: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round
  },
  hex: { minWidth: 74 },
  name: { flex: 1 }
}));
