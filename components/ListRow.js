import { View } from 'react-native';
import useProLabel from '../hooks/useProLabel.js';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A row for a flush Panel or Sheet. `trailing` replaces the chevron; null leaves it out. */
export default function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  tone,
  locked,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const label = useProLabel(detail ? `${title}, ${detail}` : title, locked);
  const chevron = onPress && (
    <Icon name={locked ? 'lock-closed' : 'chevron-forward'} size={17} tone="muted" />
  );
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'accent'} /> : leading}
      <View style={styles.words}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  return onPress ? (
    <Tappable label={label} onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const useStyles = themed(({ size, space }) => ({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md
  },
  words: { flex: 1, gap: space.xxs }
}));
