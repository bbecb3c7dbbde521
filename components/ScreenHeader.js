import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** One header for tabs and stack. It follows the options title, headerLeft and headerRight. */
export default function ScreenHeader({ navigation, options, back }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const leading =
    options.headerLeft?.() ??
    (back && (
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        tone="onHeader"
        onPress={() => navigation.goBack()}
      />
    ));

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        {leading}
        <AppText
          role="heading"
          variant={leading ? 'heading' : 'title'}
          tone="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={[styles.title, !leading && styles.firstTitle]}
        >
          {options.title}
        </AppText>
        {options.headerRight?.()}
      </View>
    </View>
  );
}

export const renderHeader = (props) => <ScreenHeader {...props} />;

const useStyles = themed(({ colors, size, space }) => ({
  header: { backgroundColor: colors.header },
  bar: {
    height: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs
  },
  title: { flex: 1, marginHorizontal: space.xs },
  firstTitle: { marginLeft: space.md }
}));
