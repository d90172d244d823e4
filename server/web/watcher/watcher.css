@import '../common/base.css';
@import '../common/map.css';
@import '../common/timeline.css';

.without-script {
  display: none;
}

.badge {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 4px 12px 4px 10px;
  border-radius: 16px;
  background: var(--elevated);
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.badge-good {
  background: #1f2b25;
  color: var(--primary);
}

.badge-warning {
  background: #2d291b;
  color: var(--warning);
}

.status h1 {
  margin: 2px 0 6px;
}

.status p {
  font-size: 0.9375rem;
}

.tag {
  display: inline-block;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--elevated);
  color: var(--text);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.notes {
  display: grid;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--elevated);
  font-size: 0.875rem;
}

.notes li,
.connection h2 {
  display: flex;
  gap: 10px;
}

.notes .icon {
  margin-top: 1px;
  color: var(--warning);
}

.connection {
  gap: 4px;
  border-style: dashed;
  border-color: var(--muted);
}

.card-warning {
  border-color: #8a6d3a;
}

/* The advice matters more than the map, so more of it shows on a phone's first screen. */
@media (max-width: 899px) {
  [data-status='overdue'] .map-frame {
    height: 200px;
  }
}

.rescue-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 4px 0;
}

.button-danger {
  border-color: var(--danger);
  background: var(--danger);
}

.rescue-details div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 7px 0;
  border-bottom: 1px solid var(--elevated);
  font-size: 0.9375rem;
}

.rescue-details dt {
  flex: none;
  max-width: 40%;
  color: var(--secondary);
}

.rescue-details dd {
  font-weight: 600;
  text-align: right;
  /* A Japanese place name that is read to the police stays on one line. */
  word-break: keep-all;
}

.disclosure {
  display: block;
  padding: 0 16px;
}

.disclosure summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  font-weight: 600;
  cursor: pointer;
}

.disclosure summary::-webkit-details-marker {
  display: none;
}

.disclosure[open] summary .icon {
  transform: scaleY(-1);
}

.disclosure > div {
  display: grid;
  gap: 8px;
  padding-bottom: 16px;
}

.nothing {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 420px;
  margin: auto;
  padding: 24px 0;
  text-align: center;
}

.nothing svg {
  width: 220px;
  margin-bottom: 12px;
  fill: var(--elevated);
}

.nothing circle {
  fill: var(--primary);
}

.nothing path:last-child {
  fill: var(--border);
}

footer div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.selectable {
  -webkit-user-select: all;
  user-select: all;
}
