.timeline {
  --time-width: 3.125rem;
  --rail-left: calc(var(--time-width) + 14px);
  margin-top: 4px;
  padding: 0;
  list-style: none;
  font-size: 0.9375rem;
}

.timeline.has-no-times {
  --time-width: 0px;
  --rail-left: 6px;
}

.timeline li {
  position: relative;
  display: grid;
  grid-template-columns: calc(var(--rail-left) + 16px) 1fr auto;
  padding-bottom: 12px;
  font-weight: 600;
}

.timeline li:last-child {
  padding-bottom: 0;
}

/* The rail to the next point. */
.timeline li:not(:last-child)::before {
  content: '';
  position: absolute;
  top: 0.75rem;
  left: calc(var(--rail-left) - 1px);
  width: 2px;
  height: 100%;
  background: var(--border);
}

/* The point. */
.timeline li::after {
  content: '';
  position: absolute;
  top: calc(0.6875rem - 6px);
  left: calc(var(--rail-left) - 6px);
  box-sizing: border-box;
  width: 12px;
  height: 12px;
  border: 2px solid var(--muted);
  border-radius: 50%;
  background: var(--card);
}

.timeline .is-passed {
  color: var(--muted);
}

.timeline li.is-passed::before,
.timeline li.is-passed::after {
  background: var(--muted);
}

.timeline [aria-current] {
  color: var(--primary);
}

.timeline li[aria-current]::after {
  border-color: var(--primary);
  background: var(--primary);
  box-shadow: 0 0 0 4px #8fc7a333;
}

.timeline small {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.timeline-time {
  grid-row: span 2;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.timeline .timeline-time small {
  display: block;
  font-size: 0.6875rem;
}

.timeline-elevation {
  padding: 2px 0 0 8px;
}

.timeline-leg {
  grid-area: 2 / 2 / 3 / 4;
}
