// Brings the page up to date without moving a button under the pointer.

// Longer than a double click, and than the time from deciding on a click to making it.
const CLICK_BLOCK_DURATION_MS = 1000;

const regions = [...document.querySelectorAll('[data-live-region]')];
const lists = [...document.querySelectorAll('[data-live-list]')];

export const hasLiveContent = regions.length + lists.length > 0;

/** `page` is a newer copy of this document. */
export function updateLiveContent(page) {
  const oldTopByRow = new Map(listRows().map(row => [row, getPageTop(row)]));
  const hoveredIndex = lists.findIndex(list => list.matches(':hover'));

  lists.forEach((list, index) => {
    const panel = list.closest('.panel');
    // A panel that grew would push down the one under the pointer, so it scrolls instead.
    panel.style.height = index < hoveredIndex ? `${panel.offsetHeight}px` : '';
    mergeRows(list, page.getElementById(list.id), { keepsOrder: index === hoveredIndex });
    panel.scrollTop = panel.scrollHeight;
  });
  for (const region of regions) {
    updateRegion(region, page.getElementById(region.id));
  }

  for (const row of listRows()) {
    if (oldTopByRow.get(row) !== getPageTop(row)) {
      ignoreClicksBriefly(row);
    }
  }
}

function listRows() {
  return lists.flatMap(list => [...list.rows]);
}

function getPageTop(element) {
  return Math.round(element.getBoundingClientRect().top + window.scrollY);
}

/** With `keepsOrder`, new rows go to the end, and a row that left the list stays, disabled. */
function mergeRows(list, newList, { keepsOrder }) {
  const newRows = [...newList.rows];
  const newIds = new Set(newRows.map(row => row.id));
  for (const row of [...list.rows]) {
    const isRemoved = !newIds.has(row.id);
    row.classList.toggle('is-removed', isRemoved);
    row.inert = isRemoved;
    if (isRemoved && !keepsOrder) {
      row.remove();
    }
  }

  newRows.forEach((newRow, index) => {
    const row = document.getElementById(newRow.id);
    if (row) {
      updateRow(row, newRow);
    }
    if (keepsOrder && !row) {
      list.append(newRow);
    } else if (!keepsOrder && list.rows[index] !== row) {
      list.insertBefore(row ?? newRow, list.rows[index]);
    }
  });
}

function updateRow(row, newRow) {
  row.dataset.state = newRow.dataset.state;
  [...row.cells].forEach((cell, index) => updateContent(cell, newRow.cells[index]));
}

/** A table that keeps its size is updated by cell, so that its other pictures are not reloaded. */
function updateRegion(region, newRegion) {
  const cells = region.querySelectorAll('th, td');
  const newCells = newRegion.querySelectorAll('th, td');
  if (cells.length > 0 && cells.length === newCells.length) {
    cells.forEach((cell, index) => updateContent(cell, newCells[index]));
  } else {
    updateContent(region, newRegion);
  }
}

/** An unchanged element is left alone, so that it keeps its focus, selection and checkboxes. */
function updateContent(element, newElement) {
  if (newElement.innerHTML === element.innerHTML) {
    return;
  }
  element.replaceChildren(...newElement.childNodes);
  if ('guarded' in element.dataset) {
    ignoreClicksBriefly(element);
  }
}

function ignoreClicksBriefly(element) {
  element.classList.add('is-click-blocked');
  setTimeout(() => element.classList.remove('is-click-blocked'), CLICK_BLOCK_DURATION_MS);
}
