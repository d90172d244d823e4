import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getRecordProfile } from '../../domain/record/recordTrack';
import type { RecordView } from '../../domain/record/recordView';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ElevationProfile } from '../common/ElevationProfile';
import { JapanTimeHint } from '../common/JapanTimeHint';
import { OfflineChip } from '../common/OfflineChip';
import { Screen } from '../common/Screen';
import { SectionLabel } from '../common/SectionLabel';
import { DescentReportBanner } from '../notice/DescentReportBanner';
import { AttachmentViewer } from './AttachmentViewer';
import { DownloadRouteButton } from './DownloadRouteButton';
import { MediaGrid } from './MediaGrid';
import { NoteCard } from './NoteCard';
import { PassingTimes } from './PassingTimes';
import { RecordHero } from './RecordHero';
import { RecordMap } from './RecordMap';
import { RecordStatistics } from './RecordStatistics';
import { RecordToolbar } from './RecordToolbar';
import { UploadStatus } from './UploadStatus';

/** The scroll distance at which the title reaches the toolbar. */
const TITLE_SCROLL_OFFSET = 110;

function hasTrack({ path }: RecordView): boolean {
  return path.length > 1;
}

/** Memoised, because its parent renders again when the page scrolls past the cover. */
const RecordSections = memo(function RecordSections({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  const { path, distanceM } = record;
  const profile = useMemo(() => getRecordProfile({ path, distanceM }), [path, distanceM]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <View style={styles.sections}>
      <OfflineChip />
      {record.status !== null && <DescentReportBanner />}
      <RecordStatistics record={record} />
      {record.status !== null && <UploadStatus recordId={record.id} />}
      {hasTrack(record) ? (
        <RecordMap record={record} />
      ) : (
        <Banner icon={GpsSlashIcon} title={t('record.detail.noTrack')} />
      )}
      <ElevationProfile points={profile} height={88} />
      {record.body !== '' && <AppText selectable>{record.body}</AppText>}
      {record.media.length > 0 && <MediaGrid media={record.media} onOpen={setSelectedId} />}
      <SectionLabel>{t('record.detail.passingTimes')}</SectionLabel>
      <PassingTimes record={record} />
      <JapanTimeHint />
      {record.notes.length > 0 && <SectionLabel>{t('record.detail.notes')}</SectionLabel>}
      {record.notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      <AttachmentViewer
        attachments={record}
        selectedId={selectedId}
        onClose={() => setSelectedId(null)}
      />
    </View>
  );
});

export function RecordDetail({ record }: { record: RecordView }) {
  const [isOverCover, setIsOverCover] = useState(true);

  return (
    <View style={styles.fill}>
      <Screen
        isFullBleed
        onScroll={(offsetY) => setIsOverCover(offsetY < TITLE_SCROLL_OFFSET)}
        footer={hasTrack(record) && <DownloadRouteButton record={record} />}
        contentStyle={styles.screenContent}
      >
        <RecordHero record={record} />
        <RecordSections record={record} />
      </Screen>
      <RecordToolbar record={record} isOverCover={isOverCover} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screenContent: { paddingHorizontal: 0 },
  sections: { gap: spacing.md, paddingHorizontal: spacing.page },
});
