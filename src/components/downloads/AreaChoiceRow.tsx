import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { SelectionIcon } from 'phosphor-react-native/src/icons/Selection';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, iconSizes } from '../../constants/theme';
import type { ReadyMadeArea } from '../../domain/tiles/mapArea';
import { countTiles, listBoxSpans } from '../../domain/tiles/tileSpans';
import { containsZoomRange, type ZoomRange } from '../../domain/tiles/zoomRange';
import type { AreaChoice } from '../../hooks/map/useAreaChoices';
import { formatPlaceName } from '../../i18n/formatName';
import { formatBytes, formatInteger, joinDetails } from '../../i18n/formatQuantity';
import { IconButton } from '../common/IconButton';
import { AreaRow } from './AreaRow';
import { formatAreaTitle, formatSavedArea } from './formatArea';

interface AreaChoiceRowProps {
  choice: AreaChoice;
  zoomRange: ZoomRange;
  meanTileSizeBytes: number;
  isSelected: boolean;
  onSelect(): void;
  onDownload(source: ReadyMadeArea): void;
}

/** A saved area offers a download again when it lacks some of the chosen zoom levels. */
export function AreaChoiceRow({ choice, zoomRange, ...props }: AreaChoiceRowProps) {
  const { t } = useTranslation();
  const { source, savedArea } = choice;
  const title = source ? formatPlaceName(source) : formatAreaTitle(savedArea);
  const canDownload = source && !(savedArea && containsZoomRange(savedArea, zoomRange));
  const tileCount = countTiles(listBoxSpans(choice.bbox, zoomRange));
  const estimate = joinDetails(
    t('downloads.estimatedSize', { size: formatBytes(tileCount * props.meanTileSizeBytes) }),
    t('downloads.picker.tileCount', { count: tileCount, tiles: formatInteger(tileCount) }),
  );

  return (
    <AreaRow
      icon={savedArea?.kind === 'custom' ? SelectionIcon : MountainsIcon}
      title={title}
      subtitle={savedArea ? formatSavedArea(savedArea) : estimate}
      isSelected={props.isSelected}
      onPress={props.onSelect}
      trailing={
        canDownload ? (
          <IconButton
            icon={DownloadSimpleIcon}
            tone="primary"
            label={t('downloads.picker.download', { name: title })}
            onPress={() => props.onDownload(source)}
          />
        ) : (
          <View accessible role="img" aria-label={t('downloads.picker.saved', { name: title })}>
            <CheckCircleIcon size={iconSizes.lg} color={colors.primary} weight="fill" />
          </View>
        )
      }
    />
  );
}
