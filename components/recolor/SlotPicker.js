import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import { KEEP } from '../../libs/svg/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

/** Assigns `source` to a slot index or to KEEP. Wraps to two rows to keep 44 pt targets. */
export default function SlotPicker({ source, slotColors, slotIndex, onChange }) {
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const styles = useStyles();
  const options = [
    ...slotColors.map((hex, index) => ({
      index,
      hex,
      label: t('recolor.mapping.slot', { number: index + 1, hex })
    })),
    { index: KEEP, label: t('recolor.mapping.keepLabel') }
  ];
  const fitsOneRow = options.length * size.touch <= useWindowDimensions().width - 2 * space.lg;
  const columnCount = fitsOneRow ? options.length : Math.ceil(options.length / 2);
  const flexBasis = `${Math.floor(100 / columnCount)}%`;
  const title = t('recolor.mapping.replaceWith', { hex: source });

  return (
    <View role="radiogroup" aria-label={title} style={styles.picker}>
      <View aria-hidden style={styles.title}>
        <View style={[styles.sourceDot, { backgroundColor: source }]} />
        <AppText variant="label" tone="muted">
          {title}
        </AppText>
      </View>
      <View style={styles.options}>
        {options.map(({ index, hex, label }) => (
          <Tappable
            key={index}
            role="radio"
            label={label}
            aria-checked={index === slotIndex}
            onPress={() => onChange(index)}
            style={[styles.option, { flexBasis }]}
          >
            {hex ? (
              <View style={[styles.swatch, { backgroundColor: hex }]}>
                {index === slotIndex && <Icon name="checkmark-circle" color={inkFor(hex)} />}
              </View>
            ) : (
              <View style={[styles.swatch, index === slotIndex && styles.selectedKeep]}>
                <AppText
                  variant="tiny"
                  tone={index === slotIndex ? 'onAccent' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {t('recolor.mapping.keep')}
                </AppText>
              </View>
            )}
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  picker: { gap: space.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sourceDot: {
    width: 14,
    height: 14,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.round
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xxs },
  option: { flexGrow: 1, height: size.touch, padding: space.xxs },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.control
  },
  selectedKeep: { backgroundColor: colors.accent }
}));
