/* global postMessage */
// A worker, because browsers slow a hidden page's own timers to one tick a minute.
const TICK_INTERVAL_MS = 3000;

setInterval(() => postMessage('tick'), TICK_INTERVAL_MS);
