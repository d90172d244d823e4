import { formatDayAndTime } from '../../web/common/format';
import { PageHeader } from '../../web/common/PageHeader';
import { renderDocument } from '../../web/common/renderDocument';
import type { ReceivedMail } from './startSmtpInbox';

export function renderInboxPage(messages: ReceivedMail[]): string {
  return renderDocument({
    language: 'en',
    title: 'Dev inbox',
    bundleName: 'plain',
    head: <meta http-equiv="refresh" content="5" />,
    body: (
      <main class="page">
        <PageHeader />
        <h1>Dev inbox</h1>
        {messages.length === 0 && <p>No mail yet. Ask for a sign-in code in the app.</p>}
        {messages.map(({ to, subject, text, receivedAt }) => (
          <article class="card">
            <h2>{subject}</h2>
            <p class="caption">
              To {to} · {formatDayAndTime(receivedAt.getTime(), 'en')}
            </p>
            <p class="multiline">{text.trim()}</p>
          </article>
        ))}
      </main>
    ),
  });
}
