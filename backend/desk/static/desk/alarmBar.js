/* global localStorage */
import { SignedOutError } from './requests.js';
import { ALARM_SOUND, FAILURE_SOUND, playSound, REPORT_SOUND } from './sound.js';

// In localStorage, so that a report sounds once however many pages and tabs are opened.
const ANNOUNCED_REPORT_KEY = 'announcedReportAt';

const texts = document.getElementById('monitor').dataset;
const alarmLinks = document.getElementById('monitor-alarm');
const failureBanner = document.getElementById('monitor-failure');
const pageTitle = document.title;

let lastAlarm = { alarmCount: 0, lastReportAt: null, html: '' };

export function showAlarm(alarm) {
  // A screen reader announces every replacement.
  if (alarm.html !== lastAlarm.html) {
    alarmLinks.innerHTML = alarm.html;
  }
  lastAlarm = alarm;
  document.title =
    alarm.alarmCount === 0 ? pageTitle : `(${alarm.alarmCount}) ${texts.titleText} | ${pageTitle}`;
}

/** `isPageRefreshed` is false on a page that has no live content, such as a form. */
export function showSuccess({ isPageRefreshed }) {
  setOutdated(false);
  const label = isPageRefreshed ? texts.updatedText : texts.checkedText;
  const time = new Date().toLocaleTimeString(document.documentElement.lang);
  document.getElementById('monitor-time').textContent = `${label} ${time}`;
}

export function showFailure(error) {
  console.error('Desk refresh failed', error);
  const isSignedOut = error instanceof SignedOutError;
  document.getElementById('monitor-signed-out').hidden = !isSignedOut;
  document.getElementById('monitor-unreachable').hidden = isSignedOut;
  setOutdated(true);
}

function setOutdated(isOutdated) {
  failureBanner.hidden = !isOutdated;
  document.body.classList.toggle('is-outdated', isOutdated);
}

export function playDueSound() {
  if (lastAlarm.alarmCount > 0) {
    playSound(ALARM_SOUND);
  } else if (!failureBanner.hidden) {
    playSound(FAILURE_SOUND);
  } else {
    announceNewReport();
  }
}

function announceNewReport() {
  const reportTimeMs = Date.parse(lastAlarm.lastReportAt);
  const isNew = reportTimeMs > Number(localStorage.getItem(ANNOUNCED_REPORT_KEY));
  if (isNew && playSound(REPORT_SOUND)) {
    localStorage.setItem(ANNOUNCED_REPORT_KEY, String(reportTimeMs));
  }
}
