import { useState } from 'react';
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
  const [shown, setShown] = useState(null);
  const palette = { title, slots: slots.map(({ hex }, index) => ({ hex, name: names[index] })) };
  const plan = planCard(hexesOf(slots));

  function share(format) {
    const write = () => writeSwatches(palette, format.id);
    if (format.kind === 'link') return task.shareText(format.id, write());
    const draw = ({ width }) => <ClientCard {...palette} plan={plan} width={width} />;
    const make = format.kind === 'card' ? () => capture(draw, plan.pixels) : write;
    return task.shareFile(format.id, () => makeFile(format.stem ?? title, { ...format, make }));
  }

  function show(format) {
    task.clearFailure();
    setShown(format);
  }

  const failure = task.failure && <FailureNotice failure={task.failure} />;
  if (!shown) {
    return (
      <Sheet visible title={t('handoff.sheet.title')} onClose={onClose} footer={failure}>
        <ColorStrip rounded hexes={hexesOf(slots)} height={32} />
        <FormatList
          onChoose={(format) => (format.kind === 'bytes' ? share(format) : show(format))}
        />
      </Sheet>
    );
  }

  const text = shown.kind === 'card' ? null : writeSwatches(palette, shown.id);
  return (
    <Sheet
      visible
      title={t(`handoff.formats.${shown.id}.title`)}
      onBack={() => show(null)}
      onClose={onClose}
      ref={toTop}
      footer={
        <>
          {failure}
          <PreviewActions
            format={shown}
            text={text}
            busy={task.isRunning('share', shown.id)}
            onShare={() => share(shown)}
          />
        </>
      }
    >
      <AppText variant="caption" tone="muted">
        {t(`handoff.formats.${shown.id}.hint`, plan.pixels)}
      </AppText>
      {text ? (
        <TextPreview text={text} wraps={shown.kind === 'link'} />
      ) : (
        <CardPreview {...palette} plan={plan} />
      )}
    </Sheet>
  );
}

// The list and a preview share one scroll view, which would keep the list's place.
function toTop(scrollView) {
  scrollView?.scrollTo({ y: 0, animated: false });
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
