import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAccount from '../../hooks/useAccount.js';
import useAccountTask from '../../hooks/useAccountTask.js';
import { releaseDraft } from '../../hooks/useDraft.js';
import { themed } from '../../hooks/useTheme.js';
import ConfirmDialog from '../ConfirmDialog.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';

const CHOICES = ['keep', 'discard'];

export default function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, deleteAccount } = useAccount();
  const [chosen, setChosen] = useState('keep');
  const removal = useAccountTask(async () => {
    const options = { keepCopies: chosen === 'keep' };
    await deleteAccount(options);
    releaseDraft(user.id, options);
  }, t('account.remove.done'));

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('account.remove.title')}
      message={t('account.remove.message')}
      confirmLabel={t('account.remove.action')}
      busy={removal.isBusy}
      onConfirm={removal.run}
      onClose={() => !removal.isBusy && onClose()}
    >
      <View role="radiogroup" aria-label={t('account.remove.choice')} style={styles.choices}>
        {CHOICES.map((choice) => (
          <ListRow
            key={choice}
            role="radio"
            aria-checked={choice === chosen}
            disabled={removal.isBusy}
            title={t(`account.remove.${choice}`)}
            detail={t(`account.remove.${choice}Detail`)}
            leading={
              <Icon
                name={choice === chosen ? 'radio-button-on' : 'radio-button-off'}
                tone={choice === chosen ? 'accent' : 'muted'}
              />
            }
            trailing={null}
            onPress={() => setChosen(choice)}
            style={[styles.choice, choice === chosen && styles.chosen]}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  choices: { gap: space.sm },
  choice: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control
  },
  chosen: { borderColor: colors.accent }
}));
