import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import CountStepper from '../components/extract/CountStepper.js';
import DotHint from '../components/extract/DotHint.js';
import FoundColors from '../components/extract/FoundColors.js';
import Invitation from '../components/extract/Invitation.js';
import PhotoStage from '../components/extract/PhotoStage.js';
import ResetDotsButton from '../components/extract/ResetDotsButton.js';
import SourceButtons from '../components/extract/SourceButtons.js';
import Loading from '../components/Loading.js';
import Notice from '../components/Notice.js';
import Screen from '../components/Screen.js';
import useExtraction from '../hooks/useExtraction.js';
import useSettingsAction from '../hooks/useSettingsAction.js';
import useStartEditing from '../hooks/useStartEditing.js';
import { themed } from '../hooks/useTheme.js';
import { makeSlot } from '../libs/palette/index.js';

export default function ExtractScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startEditing = useStartEditing();
  const settingsAction = useSettingsAction();
  const photo = useExtraction((state) => state.photo);
  const problem = useExtraction((state) => state.problem);
  const isReading = useExtraction((state) => state.isReading);
  const requestedCount = useExtraction((state) => state.count);
  const foundCount = useExtraction((state) => state.colors.length);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <ResetDotsButton /> });
  }, [navigation]);

  function openEditor() {
    const { colors } = useExtraction.getState();
    const slots = colors.map(({ hex, samplePoint }) => makeSlot(hex, { samplePoint }));
    // A palette can be synced, so it keeps neither the photo's name nor its address.
    startEditing({ slots, sourceType: 'photo', sourceRef: null });
  }

  const footer = photo ? (
    <View style={styles.row}>
      <CountStepper />
      <Button
        label={t('extract.usePalette')}
        disabled={isReading}
        onPress={openEditor}
        style={styles.fill}
      />
    </View>
  ) : (
    <>
      <View style={styles.row}>
        <AppText variant="strong" style={styles.prompt}>
          {t('extract.countPrompt')}
        </AppText>
        <CountStepper />
      </View>
      <SourceButtons />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      {problem && (
        <Notice
          tone={problem === 'unreadable' ? 'error' : 'warning'}
          title={t(`extract.problems.${problem}.title`)}
          message={t(`extract.problems.${problem}.message`)}
          action={problem === 'photosDenied' && settingsAction}
        />
      )}
      {isReading && <Loading label={t('extract.reading')} />}
      {!isReading && !photo && <Invitation />}
      {!isReading && photo && (
        <>
          <SourceButtons isQuiet />
          {foundCount < requestedCount && (
            <Notice message={t('extract.fewer', { count: foundCount })} />
          )}
          <View style={styles.result}>
            <PhotoStage photo={photo} />
            <FoundColors />
          </View>
          <DotHint />
        </>
      )}
    </Screen>
  );
}

const useStyles = themed(({ space }) => ({
  content: { gap: space.md, paddingVertical: space.md },
  result: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  prompt: { flex: 1, alignSelf: 'center' }
}));
