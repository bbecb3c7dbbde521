import { useTranslation } from 'react-i18next';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import InputBox from './InputBox.js';

export default function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} tone="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
