/* The panels of the overview and of a report's or rescue request's page. */

.columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  gap: 16px;
}

@media (width < 1000px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

.panel {
  overflow: hidden;
  margin-bottom: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.panel h2,
#changelist .panel h2 {
  margin: 0;
  padding: 14px 16px;
  background: none;
  font-size: 1rem;
  font-weight: 600;
}

.panel__header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px;
  border-bottom: 1px solid var(--border);
}

.facts {
  display: grid;
  grid-template-columns: 11rem minmax(0, 1fr);
  gap: 16px;
  margin: 0;
  padding: 16px;
}

.facts :is(dt, dd) {
  margin: 0;
  font-size: 1rem;
  overflow-wrap: anywhere;
}

.facts dt {
  color: var(--text-secondary);
  font-weight: 400;
}

.caption {
  display: block;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.note-form {
  display: flex;
  align-items: start;
  gap: 12px;
  padding: 0 16px 12px;
}

.note-form textarea {
  flex: 1;
  padding: 8px 12px;
  font: inherit;
  resize: vertical;
}

.history {
  margin: 0;
  padding: 0 16px 16px;
}

.history li {
  display: grid;
  grid-template-columns: 11rem minmax(0, 1fr);
  gap: 16px;
  padding: 6px 0;
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}

.history time {
  color: var(--text-secondary);
}

.panel > .photos {
  flex-direction: column;
  padding: 0 16px 16px;
}

.panel > .photos img,
.camera__frame img {
  display: block;
  width: 100%;
  border-radius: 12px;
}

.camera__frame {
  position: relative;
  margin: 0 16px 16px;
}

.camera__frame img {
  aspect-ratio: 16 / 9;
  background: var(--surface-raised);
  object-fit: cover;
}

.camera__frame .badge {
  position: absolute;
  bottom: 8px;
  left: 8px;
  background: var(--background);
}

.empty-state {
  margin: 0;
  padding: 24px 24px 40px;
  color: var(--text-secondary);
  text-align: center;
}

.empty-state strong {
  display: block;
  margin: 8px 0;
  color: var(--text);
  font-size: 1.125rem;
}
