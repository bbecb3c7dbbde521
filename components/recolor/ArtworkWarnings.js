import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themed } from '../../hooks/useTheme.js';
import { MAX_PREVIEW_SHAPES } from '../../libs/svg/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import Sheet from '../Sheet.js';
import Tappable from '../Tappable.js';

/** A banner that names the unsupported content, and a sheet that explains each warning code. */
export default function ArtworkWarnings({ warnings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const getName = (code) => t(`recolor.warnings.${code}.name`, { maxShapes: MAX_PREVIEW_SHAPES });
  const summary = t('recolor.warningSummary', { names: warnings.map(getName).join(' · ') });

  return (
    <>
      <Tappable label={summary} onPress={() => setSheetOpen(true)} style={styles.banner}>
        <Icon name="warning" size={18} tone="warning" />
        <AppText variant="caption" numberOfLines={2} style={styles.summary}>
          {summary}
        </AppText>
        <Icon name="chevron-forward" size={17} tone="muted" />
      </Tappable>
      <Sheet
        flush
        visible={isSheetOpen}
        title={t('recolor.warningTitle')}
        onClose={() => setSheetOpen(false)}
      >
        {warnings.map((code) => (
          <ListRow key={code} title={getName(code)} detail={t(`recolor.warnings.${code}.detail`)} />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.warningSoft,
    borderRadius: radius.control
  },
  summary: { flex: 1 }
}));
