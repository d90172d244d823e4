import { useMapAreas } from '../../hooks/map/useMapAreas';
import { usePlanSummaries } from '../../hooks/plans/usePlanSummaries';
import { ListGroup } from '../common/ListGroup';
import { DividedRow } from './AreaRow';
import { DownloadProgress } from './DownloadProgress';
import { formatAreaTitle } from './formatArea';

/** Every download that is running, waiting or failed. Renders nothing when there is none. */
export function UnfinishedDownloads() {
  const plans = usePlanSummaries().data;
  const areas = useMapAreas().filter(({ status }) => status !== 'ready');
  if (areas.length === 0) return null;
  return (
    <ListGroup>
      {areas.map((area) => (
        <DividedRow key={area.id}>
          <DownloadProgress title={formatAreaTitle(area, plans)} area={area} />
        </DividedRow>
      ))}
    </ListGroup>
  );
}
