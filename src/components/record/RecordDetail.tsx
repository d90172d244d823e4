import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { useMemo, useState } from 'react';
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
import { DownloadRouteButton } from './DownloadRouteButton';
import { MediaGrid } from './MediaGrid';
import { NoteCard } from './NoteCard';
import { PassingTimes } from './PassingTimes';
import { RecordHero } from './RecordHero';
import { RecordMap } from './RecordMap';
import { RecordStatistics } from './RecordStatistics';
import { RecordToolbar } from './RecordToolbar';
import { UploadStatus } from './UploadStatus';
import { useAttachmentMarkers } from './useAttachmentMarkers';

/** The scroll distance at which the title reaches the toolbar. */
const TITLE_SCROLL_OFFSET = 110;

export function RecordDetail({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  const [isOverCover, setIsOverCover] = useState(true);
  const profile = useMemo(() => getRecordProfile(record), [record]);
  const { markers, viewer, openAttachment } = useAttachmentMarkers(record);
  const hasTrack = record.path.length > 1;

  return (
    <View style={styles.fill}>
      <Screen
        isFullBleed
        onScroll={(offsetY) => setIsOverCover(offsetY < TITLE_SCROLL_OFFSET)}
        footer={hasTrack && <DownloadRouteButton record={record} />}
        contentStyle={styles.screenContent}
      >
        <RecordHero record={record} />
        <View style={styles.sections}>
          <OfflineChip />
          <RecordStatistics record={record} />
          {record.status !== null && <UploadStatus recordId={record.id} />}
          {hasTrack ? (
            <RecordMap record={record} markers={markers} />
          ) : (
            <Banner icon={GpsSlashIcon} title={t('record.detail.noTrack')} />
          )}
          <ElevationProfile points={profile} height={88} />
          {record.body !== '' && <AppText selectable>{record.body}</AppText>}
          {record.media.length > 0 && <MediaGrid media={record.media} onOpen={openAttachment} />}
          <SectionLabel>{t('record.detail.passingTimes')}</SectionLabel>
          <PassingTimes record={record} />
          <JapanTimeHint />
          {record.notes.length > 0 && <SectionLabel>{t('record.detail.notes')}</SectionLabel>}
          {record.notes.map((note) => (
            <NoteCard key={note.id} note={note} />
          ))}
        </View>
      </Screen>
      <RecordToolbar record={record} isOverCover={isOverCover} />
      {viewer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screenContent: { paddingHorizontal: 0 },
  sections: { gap: spacing.md, paddingHorizontal: spacing.page },
});
