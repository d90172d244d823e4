import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';

import { groupUploads } from '../../domain/upload/groupUploads';
import type { Upload } from '../../domain/upload/upload';
import { useRuntime } from '../../hooks/useRuntime';
import { formatInteger } from '../../i18n/formatQuantity';
import { formatTimeFromNow } from '../../i18n/formatTime';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** One row for each kind among `uploads` (oldest first), with its count when there are several. */
export function WaitingUploadList({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  const now = useRuntime().services.clock.now();

  return (
    <ListGroup>
      {groupUploads(uploads).map(
        ({ oldestUpload: { id, kind, createdAt }, uploads: groupedUploads }) => (
          <ListRow
            key={id}
            icon={ClockIcon}
            tone="warning"
            title={t(`settings.uploads.kinds.${kind}`)}
            subtitle={t('settings.uploads.since', { time: formatTimeFromNow(createdAt, now) })}
            value={groupedUploads.length > 1 ? formatInteger(groupedUploads.length) : undefined}
          />
        ),
      )}
    </ListGroup>
  );
}
