import { useTranslation } from 'react-i18next';
import { themed } from '../../hooks/useTheme.js';
import ColorStrip from '../ColorStrip.js';
import { sizeText } from '../exports/sizeText.js';
import IconButton from '../IconButton.js';
import ListRow from '../ListRow.js';
import Panel from '../Panel.js';

const THUMBNAIL_SIZE = 44;
const MAX_THUMBNAIL_COLORS = 6;

export default function ImportRow({ record, locked, onOpen, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileName, sourceColors, byteCount, importedAt } = record;
  const stride = Math.ceil(sourceColors.length / MAX_THUMBNAIL_COLORS);
  const thumbnailColors = sourceColors.filter((_, index) => index % stride === 0);
  return (
    <Panel flush style={styles.panel}>
      <ListRow
        icon={sourceColors.length === 0 ? 'image-outline' : undefined}
        title={fileName}
        detail={t('recolor.imports.detail', {
          colors: t('common.colorCount', { count: sourceColors.length }),
          size: sizeText(t, byteCount),
          date: new Date(importedAt)
        })}
        leading={
          <ColorStrip
            rounded
            hexes={thumbnailColors}
            height={THUMBNAIL_SIZE}
            style={styles.thumbnail}
          />
        }
        locked={locked}
        trailing={locked ? undefined : null}
        onPress={onOpen}
        style={styles.row}
      />
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('recolor.imports.removeNamed', { name: fileName })}
        onPress={onRemove}
      />
    </Panel>
  );
}

const useStyles = themed(({ space }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  row: { flex: 1, paddingLeft: space.md, paddingRight: 0 },
  thumbnail: { width: THUMBNAIL_SIZE }
}));
