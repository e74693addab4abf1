/* The navigation at the top of every page. */

#header {
  flex-flow: row nowrap;
  align-items: center;
  justify-content: start;
  gap: 8px 24px;
  overflow: visible;
  padding: 6px 24px;
}

#header #site-name {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 8px;
  margin: 0;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 600;
}

#header :is(nav, .account) {
  display: flex;
  align-items: center;
  column-gap: 20px;
}

#header nav {
  flex-wrap: wrap;
}

#header .account {
  margin-left: auto;
  font-size: 0.875rem;
}

#header :is(nav a:any-link, .account a:any-link, .account button) {
  padding: 0;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font: inherit;
  line-height: 44px;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

#header nav :is(a:any-link[href], summary) {
  font-weight: 600;
}

#header :is(nav a:any-link, .account a:any-link, .account button):hover {
  color: var(--text);
}

#header nav a:any-link[aria-current],
#header .menu:has([aria-current]) summary {
  color: var(--accent);
}

@media (width < 800px) {
  #header {
    flex-wrap: wrap;
  }
}
