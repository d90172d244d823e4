import { useRouter } from 'expo-router';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { SelectionIcon } from 'phosphor-react-native/src/icons/Selection';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapArea } from '../../domain/tiles/mapArea';
import { usePlanSummaries } from '../../hooks/plans/usePlanSummaries';
import { useRuntime } from '../../hooks/useRuntime';
import { formatBytes, joinDetails } from '../../i18n/formatQuantity';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { AreaRow } from './AreaRow';
import { formatAreaTitle, formatSavedArea } from './formatArea';

const ICONS_BY_KIND = { readyMade: MountainsIcon, custom: SelectionIcon, route: PathIcon };

/** Areas that take up storage, each with a way to see it on the map and to delete it. */
export function SavedAreaList({ areas }: { areas: MapArea[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { mapAreas } = useRuntime();
  const plans = usePlanSummaries().data;
  const [areaToDelete, setAreaToDelete] = useState<MapArea | null>(null);
  const deletion = useMutation({
    mutationFn: (area: MapArea) => mapAreas.deleteArea(area.id),
    onSuccess: () => setAreaToDelete(null),
  });

  return (
    <>
      <ListGroup>
        {areas.map((area) => (
          <AreaRow
            key={area.id}
            icon={ICONS_BY_KIND[area.kind]}
            title={formatAreaTitle(area, plans)}
            subtitle={
              area.status === 'ready'
                ? formatSavedArea(area)
                : joinDetails(formatBytes(area.sizeBytes), t('downloads.incomplete'))
            }
            onPress={() => router.dismissTo({ pathname: '/', params: { areaId: area.id } })}
            trailing={
              <IconButton
                icon={TrashIcon}
                tone="secondary"
                label={t('downloads.manage.deleteArea', { name: formatAreaTitle(area, plans) })}
                onPress={() => setAreaToDelete(area)}
              />
            }
          />
        ))}
      </ListGroup>
      {areaToDelete && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('downloads.manage.deleteTitle', { name: formatAreaTitle(areaToDelete, plans) })}
          message={t('downloads.manage.deleteMessage')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(areaToDelete)}
          onClose={() => setAreaToDelete(null)}
        />
      )}
    </>
  );
}
