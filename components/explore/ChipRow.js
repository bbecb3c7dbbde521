import { ScrollView } from 'react-native';
import { themed } from '../../hooks/useTheme.js';

export default function ChipRow(props) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const useStyles = themed(({ space }) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  row: { alignItems: 'center', gap: space.xs + space.xxs, paddingHorizontal: space.lg }
}));
