import { useTranslation } from 'react-i18next';
import useCopy from '../../hooks/useCopy.js';
import Button from '../Button.js';
import ButtonPair from './ButtonPair.js';

const SHARE_LABELS = { card: 'shareImage', link: 'shareLink', text: 'shareFile' };

export default function PreviewActions({ format, text, busy, onShare }) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <ButtonPair>
      {!!text && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('handoff.sheet.copy')}
          onPress={() => copy(text, t(`handoff.formats.${format.id}.copied`))}
        />
      )}
      <Button
        icon="share-outline"
        label={t(`handoff.sheet.${SHARE_LABELS[format.kind]}`)}
        busy={busy}
        onPress={onShare}
      />
    </ButtonPair>
  );
}
