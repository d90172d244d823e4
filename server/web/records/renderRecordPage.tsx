import type { PublicRecord } from '../../src/modules/records/recordSchemas';
import { ElevationProfile } from '../common/ElevationProfile';
import { formatInteger } from '../common/format';
import type { Language } from '../common/language';
import type { MapScene } from '../common/mapScene';
import { PageHeader } from '../common/PageHeader';
import { renderDocument } from '../common/renderDocument';
import { type Statistic, Statistics } from '../common/Statistics';
import {
  buildProfile,
  buildRecordScene,
  listPhotoPins,
  type PhotoPin,
} from './buildRecordGeometry';
import { Cover } from './Cover';
import { formatByline, formatElapsedTime, formatTitle, formatTotals } from './formatRecord';
import { LanguageLink } from './LanguageLink';
import { LinkPreviewTags } from './LinkPreviewTags';
import { createLink, type PageOptions } from './pageOptions';
import { MediaSection, NotesSection, PassagesSection } from './RecordSections';
import { RECORD_TEXT } from './recordText';

export interface RecordPageData {
  language: Language;
  scene: MapScene;
  photoPins: PhotoPin[];
}

function listStatistics(record: PublicRecord, language: Language): Statistic[] {
  const text = RECORD_TEXT[language];
  const { distanceM, ascentM, highestM } = record;
  return [
    { label: text.time, value: formatElapsedTime(record) },
    { label: text.distance, value: (distanceM / 1000).toFixed(1), unit: 'km' },
    { label: text.ascent, value: formatInteger(ascentM), unit: 'm' },
    ...(highestM === null
      ? []
      : [{ label: text.highest, value: formatInteger(highestM), unit: 'm' }]),
  ];
}

function RecordPage({ record, language }: { record: PublicRecord; language: Language }) {
  const text = RECORD_TEXT[language];
  const hasTrack = record.track.length > 0;
  return (
    <main class={hasTrack ? 'page has-map' : 'page'}>
      <PageHeader>
        <a class="text-button" href={createLink('/trips', language)}>
          {text.allRecords}
        </a>
      </PageHeader>
      <div class="hero">
        <Cover url={record.coverThumbnailUrl} />
        <div>
          <h1>{formatTitle(record, language)}</h1>
          <p class="caption">{formatByline(record, language)}</p>
        </div>
      </div>
      <Statistics statistics={listStatistics(record, language)} />
      {hasTrack && (
        <div class="map-frame needs-script">
          <div id="map" role="region" aria-label={text.map} />
        </div>
      )}
      <ElevationProfile
        points={buildProfile(record.track, record.distanceM)}
        label={text.profile}
      />
      {record.body && <p class="record-body multiline">{record.body}</p>}
      <MediaSection record={record} language={language} />
      <NotesSection record={record} language={language} />
      <PassagesSection record={record} language={language} />
      {hasTrack && (
        <a class="button is-primary" href={`/records/${record.id}/track.gpx`} download>
          {text.downloadGpx}
        </a>
      )}
      <footer>
        <p class="caption">{text.recordFootnote}</p>
        <LanguageLink language={language} />
      </footer>
    </main>
  );
}

export function renderRecordPage(page: PageOptions, record: PublicRecord): string {
  const { language } = page;
  const title = formatTitle(record, language);
  return renderDocument({
    language,
    title: `${title} · Shirube`,
    bundleName: 'record',
    hasScript: true,
    head: (
      <>
        <LinkPreviewTags
          page={page}
          path={`/trips/${record.id}`}
          type="article"
          title={title}
          description={`${formatByline(record, language)} · ${formatTotals(record)}`}
          imagePath={record.coverThumbnailUrl}
        />
        <noscript>
          <link rel="stylesheet" href="/assets/withoutScript.css" />
        </noscript>
      </>
    ),
    body: <RecordPage record={record} language={language} />,
    data: {
      language,
      scene: buildRecordScene(record),
      photoPins: listPhotoPins(record),
    } satisfies RecordPageData,
  });
}
