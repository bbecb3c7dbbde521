import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import useExtraction, { choosePhoto } from '../../hooks/useExtraction.js';
import { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import Button from '../Button.js';

/** Narrower than this, the two labels fit on one line only without their icons. */
const ROOM_FOR_ICONS = 360;

/** The two ways to bring a photo in. They step back, as `isQuiet`, once there is one. */
export default function SourceButtons({ isQuiet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isChoosing = useExtraction((state) => state.isChoosing);
  const { width, fontScale } = useWindowMetrics();
  const hasIcons = width / fontScale >= ROOM_FOR_ICONS;
  return (
    <View style={styles.row}>
      <Button
        label={t('extract.choosePhoto')}
        icon={hasIcons && 'images-outline'}
        variant={isQuiet ? 'secondary' : 'primary'}
        compact={isQuiet}
        busy={isChoosing}
        onPress={choosePhoto}
        style={styles.button}
      />
      <Button
        label={t('extract.useCamera')}
        icon={hasIcons && 'camera-outline'}
        variant="secondary"
        compact={isQuiet}
        onPress={() => navigation.navigate(ROUTES.camera)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm }
}));
