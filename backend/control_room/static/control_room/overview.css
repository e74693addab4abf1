/* The road strip and the sources of the desk's first page. */

.strip__header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  padding-right: 16px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.strip .strip__header h2 {
  padding-bottom: 0;
  color: var(--text);
  font-size: 1.125rem;
}

.strip__header p {
  margin: 0;
}

.strip__header .strip__legend {
  display: flex;
  gap: 16px;
  margin: 0 0 0 auto;
}

.strip__legend li {
  list-style: none;
}

.strip__legend li::before {
  content: '';
  display: inline-block;
  width: 16px;
  margin-right: 6px;
  border-top: 5px solid;
  border-radius: 3px;
  vertical-align: middle;
}

.strip__legend span {
  color: var(--text-secondary);
}

.strip svg {
  display: block;
  width: 100%;
}

.strip line {
  stroke: var(--border);
}

.strip polyline {
  fill: none;
  stroke: currentcolor;
  stroke-linejoin: round;
  stroke-width: 7;
}

/* While the refresh fails, the speeds may be outdated. */
.is-outdated .strip polyline {
  color: var(--unknown);
}

.strip text {
  fill: var(--text-secondary);
  font-size: 14px;
  text-anchor: middle;
}

.strip .strip__km {
  font-size: 12px;
}

.strip .strip__branch {
  text-anchor: start;
}

.speed--free {
  color: var(--success);
}

.speed--slow {
  color: var(--warning);
}

.speed--queued {
  color: var(--error);
}

.speed--closed {
  color: var(--closed);
}

.speed--unknown {
  color: var(--unknown);
}

.marker {
  fill: var(--on-accent);
}

.marker circle {
  fill: var(--marker-color);
  stroke: var(--text);
  stroke-width: 2;
}

.marker:hover circle {
  stroke-width: 4;
}

.strip .marker text {
  fill: var(--text);
  font-size: 13px;
  font-weight: 600;
}

.marker .marker__count circle {
  fill: var(--background);
  stroke-width: 1;
}

.strip .marker .marker__count text {
  font-size: 11px;
}

.marker--alarm {
  --marker-color: var(--danger);
  fill: var(--text);
}

.marker--danger {
  --marker-color: var(--error);
}

.marker--warning {
  --marker-color: var(--warning);
}

.marker--closed {
  --marker-color: var(--closed);
}

.marker--info {
  --marker-color: var(--accent);
}

.marker--muted {
  --marker-color: var(--text-secondary);
}

.sources {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 6px 16px;
  margin: 0;
  padding: 0 16px 16px;
}

.sources :is(dt, dd) {
  margin: 0;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  font-weight: 400;
}

.sources dd {
  text-align: right;
}
