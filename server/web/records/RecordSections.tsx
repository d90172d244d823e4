import type { PublicRecord } from '../../src/modules/records/recordSchemas';
import {
  formatClockTime,
  formatDay,
  formatMeters,
  formatTime,
  isSameJapanDay,
} from '../common/format';
import type { Language } from '../common/language';
import { getPlaceName } from '../common/mapScene';
import { RECORD_TEXT } from './recordText';

interface SectionProps {
  record: PublicRecord;
  language: Language;
}

/** Adds the date to a time that is not on the record's first day. */
function formatRecordTime(time: Date, { record, language }: SectionProps): string {
  return formatTime(time.getTime(), record.startedAt.getTime(), language);
}

export function MediaSection(props: SectionProps) {
  const { media } = props.record;
  const text = RECORD_TEXT[props.language];
  if (media.length === 0) return null;
  return (
    <section class="media" aria-label={text.media}>
      {media.map(({ id, kind, url, thumbnailUrl, caption, takenAt, lat }) => {
        // Media without a position may not have been taken on this climb, at this time.
        const time = lat === null ? null : formatRecordTime(takenAt, props);
        return (
          <figure class={kind === 'video' ? 'is-video' : undefined}>
            {kind === 'photo' ? (
              <a id={`photo-${id}`} href={url}>
                <img
                  src={thumbnailUrl ?? url}
                  alt={time ? text.formatPhotoLabel(time) : text.photo}
                  loading="lazy"
                />
              </a>
            ) : (
              <video
                src={url}
                poster={thumbnailUrl ?? undefined}
                controls
                playsInline
                preload="metadata"
              />
            )}
            <figcaption class="caption">
              {time && <time>{time}</time>} {caption}
            </figcaption>
          </figure>
        );
      })}
    </section>
  );
}

export function NotesSection(props: SectionProps) {
  const { notes } = props.record;
  if (notes.length === 0) return null;
  return (
    <section class="card">
      <h2>{RECORD_TEXT[props.language].notes}</h2>
      {notes.map((note) => (
        <p class="note multiline">
          <time>{formatRecordTime(note.at, props)}</time>
          {note.text}
        </p>
      ))}
    </section>
  );
}

export function PassagesSection({ record: { passages }, language }: SectionProps) {
  const text = RECORD_TEXT[language];
  if (passages.length === 0) return null;
  return (
    <section class="card">
      <h2>{text.passages}</h2>
      <ol class="timeline">
        {passages.map((passage, index) => (
          <li>
            <span class="timeline-time">
              {formatClockTime(passage.at)}
              {!isSameJapanDay(passage.at, passages[index - 1]?.at ?? passage.at) && (
                <small>{formatDay(passage.at, language)}</small>
              )}
            </span>
            <span>{getPlaceName(passage, language) ?? text.unnamedPoint}</span>
            <small class="timeline-elevation">
              {passage.elevationM !== null && formatMeters(passage.elevationM)}
            </small>
          </li>
        ))}
      </ol>
    </section>
  );
}
