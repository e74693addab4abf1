/* global AbortSignal, DOMParser, Worker */
// Runs on every desk page: polls for unacknowledged rescue requests and refreshes live regions.
import { connectSoundButton, playAlarm } from './alarm.js';

const REQUEST_TIMEOUT_MS = 8000;

const alarmUrl = document.getElementById('monitor').dataset.alarmUrl;
const alarmBanner = document.getElementById('monitor-alarm');
const failureBanner = document.getElementById('monitor-failure');
const timeLabel = document.getElementById('monitor-time');
const liveRegions = document.querySelectorAll('[data-live-region]');
const pageTitle = document.title;

let unacknowledgedCount = 0;
let isRefreshing = false;

async function fetchOrThrow(url) {
  // A redirect leads to the sign-in page: the session has ended.
  const response = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`${url} replied with status ${response.status}`);
  }
  return response;
}

async function refreshAlarm() {
  const response = await fetchOrThrow(alarmUrl);
  const { unacknowledgedCount: count } = await response.json();
  if (count === unacknowledgedCount) {
    return;
  }
  unacknowledgedCount = count;
  alarmBanner.hidden = count === 0;
  alarmBanner.firstElementChild.textContent =
    count === 1 ? '1 new rescue request' : `${count} new rescue requests`;
  document.title = count === 0 ? pageTitle : `(${count}) RESCUE | ${pageTitle}`;
}

async function refreshLiveRegions() {
  if (liveRegions.length === 0) {
    return;
  }
  const response = await fetchOrThrow(window.location.href);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of liveRegions) {
    const newRegion = page.getElementById(region.id);
    // An unchanged region is left alone, so that it keeps its focus and text selection.
    if (newRegion.innerHTML !== region.innerHTML) {
      region.replaceChildren(...newRegion.childNodes);
    }
  }
}

async function refreshPage() {
  if (isRefreshing) {
    return;
  }
  isRefreshing = true;
  try {
    await refreshAlarm();
    await refreshLiveRegions();
    failureBanner.hidden = true;
    timeLabel.textContent = `Last updated ${new Date().toLocaleTimeString('en-GB')}`;
  } catch (error) {
    console.error('Desk refresh failed', error);
    failureBanner.hidden = false;
  } finally {
    isRefreshing = false;
  }
}

function handleTick() {
  if (unacknowledgedCount > 0) {
    playAlarm();
  }
  refreshPage();
}

connectSoundButton(document.getElementById('monitor-sound'));
new Worker(new URL('timer.js', import.meta.url)).addEventListener('message', handleTick);
refreshPage();
