import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import { confusablePairs } from '../libs/vision/index.js';
import AppText from './AppText.js';
import ColorStrip from './ColorStrip.js';
import Notice from './Notice.js';

const PAIRS_AT_FIRST = 4;

/** Names the colors that become hard to tell apart in a color-vision view. */
export default function VisionNote({ hexes, view, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const pairs = confusablePairs(hexes, view);
  const listed = showsAll ? pairs : pairs.slice(0, PAIRS_AT_FIRST);
  const unlisted = pairs.length - listed.length;
  const finding = pairs.length ? t('vision.confused', { count: pairs.length }) : t('vision.clear');
  const showAll = {
    label: t('vision.more', { count: unlisted }),
    onPress: () => setShowsAll(true)
  };

  return (
    <Notice
      tone={pairs.length ? 'warning' : 'success'}
      message={`${t(`vision.about.${view}`)} ${finding}`}
      action={unlisted > 0 && showAll}
      style={style}
    >
      {listed.map(([first, second]) => (
        <View key={first + second} style={styles.pair}>
          <ColorStrip rounded hexes={[first, second]} height={20} style={styles.colors} />
          <AppText variant="label" style={styles.words}>
            {t('vision.pair', { first, second })}
          </AppText>
        </View>
      ))}
    </Notice>
  );
}

const useStyles = themed(({ space }) => ({
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  colors: { width: 44 },
  words: { flex: 1 }
}));
