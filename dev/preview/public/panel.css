:root {
  --panel-card: #171c1a;
  --panel-control: #262e2a;
  --panel-border: #323b37;
  --panel-text: #f6f4ee;
  --panel-muted: #a9b2ac;
  --panel-accent: #8fc7a3;
  --panel-warning: #f0b95b;
}

#panel-slot {
  box-sizing: border-box;
  width: 356px;
  max-height: 100vh;
  padding: 12px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel,
.panel-column,
.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 10px;
}

@media (min-width: 1180px) {
  #panel-slot {
    width: 700px;
  }

  .panel {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.panel,
.panel-toggle,
.notification-banner {
  color: var(--panel-text);
  font:
    13px/1.35 Inter,
    system-ui,
    sans-serif;
}

.panel section {
  padding: 14px;
  border: 1px solid var(--panel-border);
  border-radius: 16px;
  background: var(--panel-card);
}

.panel h2,
.panel p {
  margin: 0;
  color: var(--panel-muted);
}

.panel h2 {
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.panel [role='alert'] {
  flex-basis: 100%;
  order: 1;
  color: #f59582;
}

.panel :is(button, a) {
  border: 0;
  background: var(--panel-control);
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.panel :is(button, a):hover {
  filter: brightness(1.2);
}

.panel button:disabled {
  opacity: 0.5;
  cursor: default;
}

.panel progress {
  width: 100%;
  accent-color: var(--panel-accent);
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 2px 8px;
  font-variant-numeric: tabular-nums;
}

.summary strong {
  font-size: 15px;
}

.summary span,
.choice span,
.notification time {
  color: var(--panel-muted);
}

.actions,
.choice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.panel .action {
  flex: auto;
  padding: 9px 10px;
  border-radius: 999px;
  text-align: center;
}

.choice {
  gap: 3px;
}

.choice span {
  width: 44px;
}

.panel .choice button {
  flex: auto;
  padding: 6px 2px;
  border-radius: 8px;
  font-size: 12px;
}

.panel .action.primary,
.panel .choice [aria-checked='true'] {
  background: var(--panel-accent);
  color: #0d1110;
  font-weight: 600;
}

.toggles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(146px, 1fr));
  gap: 2px 8px;
}

.panel .toggle {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 5px 0;
  background: none;
  white-space: nowrap;
}

.toggle::before {
  content: '';
  flex: none;
  width: 28px;
  height: 16px;
  border-radius: 8px;
  background: radial-gradient(circle at 8px, var(--panel-muted) 5px, var(--panel-border) 6px);
}

.toggle[aria-checked='true']::before {
  background: radial-gradient(circle at 20px, #0d1110 5px, var(--panel-warning) 6px);
}

.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 8px;
  padding: 10px 12px;
  border-radius: 12px;
  text-align: left;
}

.notification span {
  grid-column: span 2;
}

.notification.alert strong {
  color: var(--panel-warning);
}

.notification-banner {
  position: fixed;
  top: var(--inset-top);
  left: 8px;
  z-index: 100001;
  width: calc(100% - 16px);
  border: 0;
  background: #3a403d;
  box-shadow: 0 8px 24px #0008;
}

.panel-toggle {
  position: fixed;
  top: calc(var(--inset-top) / 2);
  left: 50%;
  z-index: 100003;
  height: min(var(--inset-top), 28px);
  padding: 0 16px;
  border: 1px solid var(--panel-border);
  border-radius: 999px;
  background: #000;
  translate: -50% -50%;
  cursor: pointer;
}

.panel-drawer {
  position: fixed;
  inset: var(--inset-top) 0 auto;
  z-index: 100002;
  max-height: 55vh;
  padding: 10px;
  overflow-y: auto;
  background: #0d1110;
  box-shadow: 0 12px 32px #000;
}
