/* global DOMParser, Worker */
// Runs on every desk page: polls the alarm, and refreshes the page's live content.
import { connectActions } from './actions.js';
import { playDueSound, showAlarm, showFailure, showSuccess } from './alarmBar.js';
import { hasLiveContent, updateLiveContent } from './liveRegions.js';
import { guardNavigation } from './navigation.js';
import { fetchOrThrow } from './requests.js';
import { connectSoundButton } from './sound.js';

const { alarmUrl, probeUrl } = document.getElementById('monitor').dataset;

// Refreshes run one after another, so that an older reply never replaces a newer one.
let lastRefresh = Promise.resolve();
let pendingRefreshCount = 0;

async function refreshAlarm() {
  const response = await fetchOrThrow(alarmUrl);
  showAlarm(await response.json());
}

async function refreshPage() {
  await refreshAlarm();
  if (hasLiveContent) {
    const response = await fetchOrThrow(window.location.href);
    updateLiveContent(new DOMParser().parseFromString(await response.text(), 'text/html'));
  }
  showSuccess({ isPageRefreshed: hasLiveContent });
}

async function queueRefresh() {
  pendingRefreshCount += 1;
  lastRefresh = lastRefresh.then(refreshPage).catch(showFailure);
  await lastRefresh;
  pendingRefreshCount -= 1;
}

/** Not through `alarmUrl`: in production another process serves it, which can outlive the pages. */
async function checkServer() {
  try {
    await fetchOrThrow(probeUrl, { method: 'HEAD' });
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

function handleTick() {
  playDueSound();
  if (pendingRefreshCount === 0) {
    queueRefresh();
  }
}

connectSoundButton(document.getElementById('monitor-sound'));
// Before the guard, which leaves alone a submission that an action has handled.
connectActions({ onSent: queueRefresh });
guardNavigation(checkServer);
new Worker(new URL('timer.js', import.meta.url)).addEventListener('message', handleTick);
queueRefresh();
