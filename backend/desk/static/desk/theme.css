/* Corsia's colours and type, mapped onto the Django admin's variables, and the page layout. */

@font-face {
  font-family: Barlow;
  src: url('fonts/Barlow-Regular.ttf');
  font-weight: 400;
}

@font-face {
  font-family: Barlow;
  src: url('fonts/Barlow-SemiBold.ttf');
  font-weight: 500 700;
}

:root {
  color-scheme: dark;
  --background: #0a1020;
  --surface: #131c31;
  --surface-raised: #1c2743;
  --border: #27345a;
  --text: #f4f7ff;
  --text-secondary: #a9b6d3;
  --accent: #22d3ff;
  --on-accent: #04121f;
  --success: #2ee08a;
  --warning: #ffb020;
  --error: #ff7b74;
  --danger: #d42a2f;
  --closed: #c79bff;
  --unknown: #5d6b91;

  --font-family-primary: Barlow, system-ui, sans-serif;
  --primary: var(--surface-raised);
  --primary-fg: var(--text);
  --secondary: var(--surface);
  --body-bg: var(--background);
  --body-fg: var(--text);
  --body-quiet-color: var(--text-secondary);
  --body-medium-color: var(--text);
  --body-loud-color: var(--text);
  --header-bg: var(--surface);
  --header-color: var(--text-secondary);
  --header-link-color: var(--text);
  --breadcrumbs-bg: var(--background);
  --breadcrumbs-fg: var(--text-secondary);
  --breadcrumbs-link-fg: var(--text);
  --link-fg: var(--accent);
  --link-hover-color: var(--text);
  --link-selected-fg: var(--accent);
  --hairline-color: var(--border);
  --border-color: var(--border);
  --error-fg: var(--error);
  --darkened-bg: var(--surface);
  --selected-bg: var(--surface-raised);
  --selected-row: var(--surface-raised);
  --message-success-bg: color-mix(in srgb, var(--success) 14%, var(--background));
  --message-warning-bg: color-mix(in srgb, var(--warning) 14%, var(--background));
  --message-error-bg: color-mix(in srgb, var(--error) 14%, var(--background));
  --button-fg: var(--text);
  --button-bg: var(--surface-raised);
  --button-hover-bg: var(--border);
  --default-button-bg: var(--accent);
  --default-button-hover-bg: var(--text);
  --close-button-bg: var(--surface-raised);
  --close-button-hover-bg: var(--border);
  --delete-button-bg: var(--danger);
  --object-tools-fg: var(--on-accent);
  --object-tools-bg: var(--accent);
  --object-tools-hover-bg: var(--text);
}

/* A focused field scrolls clear of the alarm bar and of the row with Save. */
html {
  scroll-padding-block: 80px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem var(--font-family-primary);
  font-variant-numeric: tabular-nums;
}

h1 {
  color: var(--text);
  font-size: 1.75rem;
  font-weight: 600;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

#content {
  min-width: 0;
  padding: 16px 24px;
}

.login #container,
.notice main {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.login {
  background: var(--background);
}

.notice {
  margin: 0;
}

.notice main {
  max-width: 26rem;
  margin: 15vh auto;
  padding: 32px;
  line-height: 1.5;
  text-align: center;
}

.notice main a {
  color: var(--accent);
}
