import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Climb } from '../../domain/climb/climb';
import { STATUS_REFRESH_INTERVAL_MS } from '../../hooks/climb/useClimbStatus';
import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useNow } from '../../hooks/useNow';
import { formatTimeFromNow } from '../../i18n/formatTime';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FinishSheet } from './FinishSheet';
import { UpdateDescentSheet } from './UpdateDescentSheet';

function OverduePrompt({ climb }: { climb: Climb }) {
  const { t } = useTranslation();
  const now = useNow(STATUS_REFRESH_INTERVAL_MS);
  const [openSheet, setOpenSheet] = useState<'finish' | 'update' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {now >= climb.plannedDescentAt && (
        <Banner
          tone="warning"
          icon={ClockCountdownIcon}
          title={t('climb.overdue.title', { time: formatTimeFromNow(climb.plannedDescentAt, now) })}
        >
          <ButtonRow>
            <Button
              isCompact
              label={t('climb.overdue.report')}
              onPress={() => setOpenSheet('finish')}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('climb.overdue.update')}
              onPress={() => setOpenSheet('update')}
            />
          </ButtonRow>
        </Banner>
      )}
      {openSheet === 'finish' && <FinishSheet climb={climb} onClose={closeSheet} />}
      {openSheet === 'update' && <UpdateDescentSheet climb={climb} onClose={closeSheet} />}
    </>
  );
}

/** Renders nothing until the open climb's descent time has passed. */
export function OverdueBanner() {
  const climb = useOpenClimb();
  return climb && <OverduePrompt climb={climb} />;
}
