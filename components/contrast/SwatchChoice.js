import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

/** The palette as a strip to choose one `side` of the pair from. It folds to keep 44 pt targets. */
export default function SwatchChoice({ side, hexes, value, onChange }) {
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const styles = useStyles();
  const room = useWindowDimensions().width - 2 * space.lg;
  const perRow = hexes.length * size.touch <= room ? hexes.length : Math.ceil(hexes.length / 2);
  const flexBasis = `${Math.floor(100 / perRow)}%`;
  const label = t(`contrast.fromPalette.${side}`);

  return (
    <View role="radiogroup" aria-label={label}>
      <AppText aria-hidden variant="label" tone="muted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.strip}>
        {hexes.map((hex, index) => {
          const isChosen = index === hexes.indexOf(value);
          return (
            <Tappable
              key={index}
              role="radio"
              label={t(`contrast.useAs.${side}`, { hex })}
              aria-checked={isChosen}
              onPress={() => onChange(hex)}
              style={[styles.swatch, { flexBasis, backgroundColor: hex }]}
            >
              {isChosen && <Icon name="checkmark-circle" color={inkFor(hex)} />}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, size, space }) => ({
  label: { paddingHorizontal: space.md, paddingBottom: space.xs },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.sunken
  },
  swatch: { flexGrow: 1, height: size.touch, alignItems: 'center', justifyContent: 'center' }
}));
