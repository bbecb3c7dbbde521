import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useCapture from '../../hooks/useCapture.js';
import useExportTask, { makeFile } from '../../hooks/useExportTask.js';
import useSlotNames from '../../hooks/useSlotNames.js';
import { hexesOf } from '../../libs/palette/index.js';
import { planCard } from '../../libs/swatches/card.js';
import { writeSwatches } from '../../libs/swatches/index.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import FailureNotice from '../exports/FailureNotice.js';
import Sheet from '../Sheet.js';
import CardPreview from './CardPreview.js';
import ClientCard from './ClientCard.js';
import FormatList from './FormatList.js';
import PreviewActions from './PreviewActions.js';
import TextPreview from './TextPreview.js';

function OpenSheet({ title, slots, capture, onClose }) {
  const { t } = useTranslation();
  const task = useExportTask();
  const names = useSlotNames(slots);
  const scrollViewRef = useRef(null);
  const [previewFormat, setPreviewFormat] = useState(null);
  const palette = { title, slots: slots.map(({ hex }, index) => ({ hex, name: names[index] })) };
  const plan = planCard(hexesOf(slots));

  function shareFormat(format) {
    const writeFormat = () => writeSwatches(palette, format.id);
    if (format.kind === 'link') return task.shareText(format.id, writeFormat());
    const renderCard = ({ width }) => <ClientCard {...palette} plan={plan} width={width} />;
    const make = format.kind === 'card' ? () => capture(renderCard, plan.pixels) : writeFormat;
    return task.shareFile(format.id, () => makeFile(format.stem ?? title, { ...format, make }));
  }

  // The list and the previews share one Modal, and with it one scroll position.
  function changePreview(format) {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
    task.clearFailure();
    setPreviewFormat(format);
  }

  const sheetProps = { isSharing: task.isSharing, visible: true, ref: scrollViewRef, onClose };
  const failureNotice = task.failure && <FailureNotice failure={task.failure} />;
  if (!previewFormat) {
    return (
      <Sheet {...sheetProps} title={t('handoff.sheet.title')} footer={failureNotice}>
        <ColorStrip rounded hexes={hexesOf(slots)} height={32} />
        <FormatList
          onChoose={(format) =>
            format.kind === 'bytes' ? shareFormat(format) : changePreview(format)
          }
        />
      </Sheet>
    );
  }

  const { id, kind } = previewFormat;
  const text = kind === 'card' ? null : writeSwatches(palette, id);
  return (
    <Sheet
      {...sheetProps}
      title={t(`handoff.formats.${id}.title`)}
      onBack={() => changePreview(null)}
      footer={
        <>
          {failureNotice}
          <PreviewActions
            format={previewFormat}
            text={text}
            busy={task.isRunning('share', id)}
            onShare={() => shareFormat(previewFormat)}
          />
        </>
      }
    >
      <AppText variant="caption" tone="muted">
        {t(`handoff.formats.${id}.hint`, plan.pixels)}
      </AppText>
      {text ? (
        <TextPreview text={text} wraps={kind === 'link'} />
      ) : (
        <CardPreview {...palette} plan={plan} />
      )}
    </Sheet>
  );
}

/** Every way for a palette to leave the app. */
export default function HandoffSheet({ visible, ...props }) {
  const { capture, stage } = useCapture();
  return (
    <>
      {stage}
      {visible && <OpenSheet {...props} capture={capture} />}
    </>
  );
}
