.preview-map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's z-indexes below the views that the app draws over the map. */
  isolation: isolate;
}

.preview-map-town span {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  font: 12px Barlow-Regular;
}

.preview-map-town-rank-1 span {
  font: 13px Barlow-SemiBold;
}

.preview-map-marker img {
  display: block;
}
