import type {
  Page,
  PublicRecordQuery,
  PublicRecordSummary,
} from '../../src/modules/records/recordSchemas';
import type { Language } from '../common/language';
import { PageHeader } from '../common/PageHeader';
import { renderDocument } from '../common/renderDocument';
import { Cover } from './Cover';
import { EmptyState } from './EmptyState';
import { formatByline, formatTitle, formatTotals } from './formatRecord';
import { LanguageLink } from './LanguageLink';
import { LinkPreviewTags } from './LinkPreviewTags';
import { createLink, type PageOptions } from './pageOptions';
import { RECORD_TEXT } from './recordText';

function SearchForm({ query, language }: { query: string; language: Language }) {
  const { searchLabel, searchPlaceholder, search } = RECORD_TEXT[language];
  return (
    <form class="search" action="/trips" role="search">
      <input
        type="search"
        name="q"
        value={query}
        maxLength={100}
        placeholder={searchPlaceholder}
        aria-label={searchLabel}
      />
      <input type="hidden" name="lang" value={language} />
      <button class="button is-primary">{search}</button>
    </form>
  );
}

function RecordCard({ record, language }: { record: PublicRecordSummary; language: Language }) {
  return (
    <li>
      <a class="record-card" href={createLink(`/trips/${record.id}`, language)}>
        <Cover url={record.coverThumbnailUrl} isLazy />
        <div>
          <h2>{formatTitle(record, language)}</h2>
          <p class="caption">{formatByline(record, language)}</p>
          <p class="caption totals">{formatTotals(record)}</p>
        </div>
      </a>
    </li>
  );
}

export function renderListPage(
  page: PageOptions,
  { q, cursor }: PublicRecordQuery,
  { items, nextCursor }: Page<PublicRecordSummary>,
): string {
  const { language } = page;
  const text = RECORD_TEXT[language];
  const query = q.trim();
  const title = query ? text.formatResultsTitle(query) : text.listTitle;
  const createListLink = (label: string, parameters: Record<string, string>) => (
    <a class="button" href={createLink('/trips', language, parameters)}>
      {label}
    </a>
  );

  return renderDocument({
    language,
    title: `${title} · Shirube`,
    bundleName: 'recordList',
    head: (
      <LinkPreviewTags
        page={page}
        path="/trips"
        type="website"
        title={title}
        description={text.listDescription}
      />
    ),
    body: (
      <main class="page record-list-page">
        <PageHeader>
          <LanguageLink language={language} query={query} />
        </PageHeader>
        <div class="list-heading">
          <div>
            <h1>{title}</h1>
            {!query && <p>{text.listDescription}</p>}
          </div>
          <SearchForm query={query} language={language} />
        </div>
        {items.length === 0 ? (
          <EmptyState headingTag="h2" {...(query ? text.noMatches : text.noRecords)}>
            {(query || cursor) && createListLink(text.allRecords, {})}
          </EmptyState>
        ) : (
          <>
            <ul class="record-cards">
              {items.map((record) => (
                <RecordCard record={record} language={language} />
              ))}
            </ul>
            <div class="pagination">
              {query && createListLink(text.allRecords, {})}
              {cursor && createListLink(text.newestRecords, { q: query })}
              {nextCursor && createListLink(text.olderRecords, { q: query, cursor: nextCursor })}
            </div>
          </>
        )}
      </main>
    ),
  });
}
