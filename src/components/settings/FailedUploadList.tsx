import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';

import { groupUploads } from '../../domain/upload/groupUploads';
import type { Upload } from '../../domain/upload/upload';
import { formatErrorCode } from '../../i18n/formatError';
import { formatInteger, joinDetails } from '../../i18n/formatQuantity';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RetryUploadButton } from './RetryUploadButton';

/** One row for each kind and reason among `uploads` (oldest first). */
export function FailedUploadList({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {groupUploads(uploads).map(({ oldestUpload, uploads: groupedUploads }) => (
        <ListRow
          key={oldestUpload.id}
          icon={WarningIcon}
          tone="warning"
          title={joinDetails(
            t(`settings.uploads.kinds.${oldestUpload.kind}`),
            groupedUploads.length > 1 && formatInteger(groupedUploads.length),
          )}
          subtitle={
            oldestUpload.errorCode === 'validation_failed'
              ? t('settings.uploads.refused')
              : formatErrorCode(oldestUpload.errorCode)
          }
          trailing={<RetryUploadButton uploads={groupedUploads} />}
        />
      ))}
    </ListGroup>
  );
}
