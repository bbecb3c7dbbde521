import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../constants/limits.js';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import useCollections from '../../hooks/useCollections.js';
import { describeDraft } from '../../hooks/useDraft.js';
import useNameCheck from '../../hooks/useNameCheck.js';
import useSaveDraft from '../../hooks/useSaveDraft.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import NewCollectionDialog from '../collections/NewCollectionDialog.js';
import Field from '../Field.js';
import Notice from '../Notice.js';
import Sheet from '../Sheet.js';

/** Asks for a title and an optional collection. An empty title takes `suggestion`. */
export default function SaveSheet({
  draft: { title, paletteId, collectionId },
  suggestion,
  onClose
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { user, available } = useAccount();
  const collections = useCollections();
  const { save, hasFailed } = useSaveDraft();
  const { error, submit } = useNameCheck(title.trim() || suggestion, MAX_TITLE_LENGTH);
  const [isCreating, setCreating] = useState(false);
  const containsPalette = ({ paletteIds }) => paletteIds.includes(paletteId);
  const currentCollectionNames = collections.filter(containsPalette).map(({ name }) => name);
  const otherCollections = collections.filter((collection) => !containsPalette(collection));

  return (
    <Sheet
      visible
      title={t('editor.save.heading')}
      onClose={onClose}
      footer={<Button label={t('editor.save.confirm')} onPress={() => submit(save)} />}
    >
      {hasFailed && <Notice tone="error" message={t('editor.save.failed')} />}
      <Field
        autoFocus={title === ''}
        label={t('editor.save.title')}
        placeholder={suggestion}
        value={title}
        error={error}
        enterKeyHint="done"
        onChangeText={(text) => describeDraft({ title: text })}
        onSubmitEditing={() => submit(save)}
      />
      {available && (
        <View>
          <AppText variant="label" tone="muted">
            {t('editor.save.collection')}
          </AppText>
          {currentCollectionNames.length > 0 && (
            <AppText>
              {t('detail.inCollections', { names: currentCollectionNames.join(', ') })}
            </AppText>
          )}
          <View style={styles.chips}>
            {otherCollections.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                selected={id === collectionId}
                onPress={() => describeDraft({ collectionId: id === collectionId ? null : id })}
              />
            ))}
            {user ? (
              <Chip icon="add" label={t('collections.new')} onPress={() => setCreating(true)} />
            ) : (
              <Chip
                icon="person-outline"
                label={t('editor.save.signIn')}
                onPress={() => navigation.navigate(ROUTES.signIn)}
              />
            )}
          </View>
        </View>
      )}
      <NewCollectionDialog
        visible={isCreating}
        onCreated={({ id }) => describeDraft({ collectionId: id })}
        onClose={() => setCreating(false)}
      />
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm }
}));
