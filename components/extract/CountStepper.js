import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_SLOTS, MAX_SLOTS, MIN_SLOTS } from '../../constants/limits.js';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useExtraction, { setColorCount } from '../../hooks/useExtraction.js';
import usePro from '../../hooks/usePro.js';
import useProGate from '../../hooks/useProGate.js';
import Stepper from '../Stepper.js';

/** How many colors to find. A step past the free limit needs Pro. */
export default function CountStepper() {
  const { t } = useTranslation();
  const count = useExtraction((state) => state.count);
  const { slotLimit } = usePro();
  const { locked, guard } = useProGate(PRO_FEATURES.slots);

  useEffect(() => {
    if (count > slotLimit) setColorCount(slotLimit);
  }, [count, slotLimit]);

  return (
    <Stepper
      label={t('extract.count')}
      value={count}
      min={MIN_SLOTS}
      max={MAX_SLOTS}
      lockedUp={locked && count >= slotLimit}
      onChange={(next) =>
        next > FREE_SLOTS ? guard(() => setColorCount(next)) : setColorCount(next)
      }
    />
  );
}
