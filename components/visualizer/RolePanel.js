import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import { inkFor } from '../../libs/color/index.js';
import { ROLES, findIllegibleGrounds } from '../../libs/roles/index.js';
import { simulateVision } from '../../libs/vision/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import Panel from '../Panel.js';
import Tappable from '../Tappable.js';

// Fits the longest role name at a font scale of 1.
const MIN_SWATCH_WIDTH = 94;
const MAX_COLUMN_COUNT = 3;

/** The six roles as a grid of swatches that spans `width`. `roles` comes from useRoles. */
export default function RolePanel({ roles: { paint, cycle, reset, isChanged }, view, width }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowMetrics();
  const fittingCount = Math.floor(width / (MIN_SWATCH_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const swatchWidth = Math.floor(width / columnCount);
  const isMixed = (role) => !paint.hexes.includes(paint[role]);
  const illegibleGrounds = findIllegibleGrounds(paint);

  return (
    <>
      <Panel flush>
        <View style={styles.swatches}>
          {ROLES.map((role) => {
            const [name, hex] = [t(`visualizer.roles.${role}`), paint[role]];
            const simulatedHex = simulateVision(hex, view);
            return (
              <Tappable
                key={role}
                label={t(isMixed(role) ? 'visualizer.mixedRole' : 'visualizer.role', { name, hex })}
                accessibilityHint={t('visualizer.roleHint')}
                onPress={() => cycle(role)}
                style={[styles.swatch, { width: swatchWidth, backgroundColor: simulatedHex }]}
              >
                <AppText variant="label" color={inkFor(simulatedHex)} style={styles.name}>
                  {name}
                </AppText>
                <AppText variant="tiny" color={inkFor(simulatedHex)} tabular>
                  {isMixed(role) ? t('visualizer.mixedHex', { hex }) : hex}
                </AppText>
              </Tappable>
            );
          })}
        </View>
        <View style={styles.caption}>
          <View style={styles.hint}>
            <AppText variant="label">{t('visualizer.tapRole')}</AppText>
            {ROLES.some(isMixed) && (
              <AppText variant="tiny" tone="muted">
                {t('visualizer.mixedNote')}
              </AppText>
            )}
          </View>
          <Button
            variant="plain"
            compact
            label={t('visualizer.reset')}
            aria-label={t('visualizer.resetRoles')}
            disabled={!isChanged}
            onPress={reset}
          />
        </View>
      </Panel>
      {illegibleGrounds.length > 0 && (
        <Notice
          tone="warning"
          message={t(
            `visualizer.hardToRead.${illegibleGrounds.length > 1 ? 'both' : illegibleGrounds[0]}`
          )}
        />
      )}
    </>
  );
}

const useStyles = themed(({ colors, fonts, space }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
  swatch: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.swatchEdge
  },
  name: { fontFamily: fonts.semibold },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  hint: { flex: 1, paddingVertical: space.xs }
}));
