import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import AppText from '../AppText.js';

/** A large swatch with its name and HEX. */
export default function SwatchHeader({ hex, name }) {
  const styles = useStyles();
  const textColor = inkFor(hex);
  return (
    <View style={[styles.swatch, { backgroundColor: hex }]}>
      <AppText role="heading" variant="display" color={textColor}>
        {name || hex}
      </AppText>
      {!!name && (
        <AppText variant="strong" color={textColor}>
          {hex}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  swatch: {
    minHeight: 168,
    justifyContent: 'flex-end',
    gap: space.xxs,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.control
  }
}));
