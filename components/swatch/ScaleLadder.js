import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useCopy from '../../hooks/useCopy.js';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import { scaleOf } from '../../libs/scale/index.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import Tappable from '../Tappable.js';

export default function ScaleLadder({ hex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  return (
    <Panel flush title={t('handoff.swatch.scale')}>
      <AppText variant="caption" tone="muted" style={styles.note}>
        {t('handoff.swatch.scaleNote')}
      </AppText>
      {scaleOf(hex).map((tone) => {
        const ink = inkFor(tone.hex);
        return (
          <Tappable
            key={tone.step}
            label={t(`handoff.swatch.${tone.isNearest ? 'copyNearestStep' : 'copyStep'}`, tone)}
            onPress={() => copy(tone.hex)}
            style={[styles.rung, { backgroundColor: tone.hex }]}
          >
            <AppText variant="strong" color={ink} tabular>
              {tone.step}
            </AppText>
            {tone.isNearest && (
              <View style={[styles.mark, { borderColor: ink }]}>
                <AppText variant="tiny" color={ink}>
                  {t('handoff.swatch.nearest')}
                </AppText>
              </View>
            )}
            <AppText variant="label" color={ink} tabular style={styles.hex}>
              {tone.hex}
            </AppText>
          </Tappable>
        );
      })}
    </Panel>
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  note: { paddingHorizontal: space.lg, paddingBottom: space.md },
  rung: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg
  },
  mark: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: radius.round
  },
  hex: { marginLeft: 'auto' }
}));
