import { PageHeader } from '../common/PageHeader';
import { renderDocument } from '../common/renderDocument';
import { EmptyState } from './EmptyState';
import { LanguageLink } from './LanguageLink';
import { createLink, type PageOptions } from './pageOptions';
import { RECORD_TEXT } from './recordText';

export function renderMissingRecordPage({ language }: PageOptions): string {
  const text = RECORD_TEXT[language];
  return renderDocument({
    language,
    title: `${text.missingRecord.title} · Shirube`,
    bundleName: 'recordList',
    body: (
      <main class="page record-list-page">
        <PageHeader>
          <LanguageLink language={language} />
        </PageHeader>
        <EmptyState headingTag="h1" {...text.missingRecord}>
          <a class="button" href={createLink('/trips', language)}>
            {text.allRecords}
          </a>
        </EmptyState>
      </main>
    ),
  });
}
