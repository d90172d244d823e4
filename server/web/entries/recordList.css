@import '../records/recordBase.css';

.record-list-page {
  gap: 20px;
  max-width: 1160px;
  padding-top: 8px;
}

.list-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 16px 32px;
}

.list-heading > div {
  display: grid;
  flex: 999 1 360px;
  gap: 4px;
}

.search {
  display: flex;
  flex: 1 1 400px;
  gap: 8px;
  min-width: 0;
}

.search input {
  flex: 1;
  width: 0;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  color: inherit;
  font: inherit;
  appearance: none;
}

.search ::placeholder {
  color: var(--muted);
}

.search .button {
  padding: 0 14px;
  min-width: 72px;
}

.record-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  gap: 16px;
  padding: 0;
  list-style: none;
}

.record-card {
  display: block;
  height: 100%;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  text-decoration: none;
}

.record-card:hover {
  border-color: var(--primary);
}

.record-card .cover {
  aspect-ratio: 2 / 1;
}

.record-card > div {
  display: grid;
  gap: 2px;
  padding: 12px 16px 14px;
}

.record-card h2 {
  font-size: 1.0625rem;
}

.totals {
  color: var(--text);
  font-variant-numeric: tabular-nums;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  padding-bottom: 16px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 360px;
  margin: 4vh auto auto;
  text-align: center;
}

.empty-state .cover {
  width: 160px;
  margin-bottom: 16px;
  aspect-ratio: 1;
  border-radius: 50%;
}

.empty-state :is(h1, h2) {
  font-size: 1.25rem;
}

.empty-state .button {
  margin-top: 12px;
}
