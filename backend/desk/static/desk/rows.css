/* The rows of reports and rescue requests. All have one height, so that none moves another. */

.rows,
#changelist .rows {
  display: block;
  width: 100%;
}

.rows tbody {
  display: block;
}

.rows tbody tr,
#changelist .rows tbody tr {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 76px;
  padding: 0 16px;
  border-top: 1px solid var(--border);
  background: none;
}

#changelist .rows tbody tr:first-child {
  border-top: 0;
}

.rows tbody tr[data-state='alarming'],
#changelist .rows tbody tr[data-state='alarming'] {
  background: color-mix(in srgb, var(--danger) 14%, transparent);
}

.rows :is(td, th),
#changelist table.rows tbody :is(td, th) {
  padding: 0;
  border: 0;
}

.rows a:any-link {
  text-decoration: none;
}

.rows a:hover {
  text-decoration: underline;
}

.rows__selection {
  flex: 0 0 24px;
}

.rows__number {
  flex: 0 0 3.25rem;
}

.rows__status {
  flex: 0 0 7.75rem;
}

.rows__summary {
  flex: 1;
  min-width: 0;
}

.rows__number a:any-link,
.rows .rows__title:any-link {
  color: var(--text);
  font-size: 1rem;
  font-weight: 600;
}

.rows tr[data-state='closed'] :is(.rows__number a, .rows__title) {
  color: var(--text-secondary);
}

/* It wraps, because a location must never be cut off. */
.rows__title {
  display: block;
  line-height: 19px;
}

.rows__details {
  display: -webkit-box;
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 18px;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.rows .rows__details a:any-link {
  color: inherit;
  font: inherit;
  text-decoration: underline;
}

.rows__details .badge {
  padding: 0 8px;
  font-size: 0.8125rem;
}

.buttons,
.photos {
  display: flex;
  gap: 8px;
}

.buttons > span {
  flex: 0 0 9.25rem;
}

/* The buttons are aligned to the right, so a leading gap holds no position. */
.buttons > span:first-child:empty {
  display: none;
}

.buttons > span:nth-child(n + 3) {
  flex-basis: 6.75rem;
}

.buttons .action {
  width: 100%;
  padding: 0;
}

.rows .photos img {
  display: block;
  width: 44px;
  height: 44px;
  border-radius: 8px;
  object-fit: cover;
}

/* Its buttons have just moved or changed, so a click was aimed at something else. */
.is-click-blocked :is(button, input) {
  opacity: 0.6;
  pointer-events: none;
}

.is-removed {
  opacity: 0.4;
  pointer-events: none;
}

.rows:has(tr) ~ .empty-state {
  display: none;
}

.list-tools {
  display: flex;
  align-items: center;
  gap: 24px;
  margin-top: -8px;
  padding: 0 16px 4px;
}

.list-tools:not(:has(+ .panel input:checked)) .action {
  visibility: hidden;
}

@media (width < 1260px) {
  .rows tbody tr,
  #changelist .rows tbody tr {
    flex-wrap: wrap;
    align-content: center;
    height: 140px;
  }

  .buttons > span:first-child:empty {
    display: block;
  }

  .rows__buttons {
    flex-basis: 100%;
    overflow-x: auto;
  }
}
