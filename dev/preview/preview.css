/* Gesture Handler's web build takes every touch, so a swipe on a graph wouldn't scroll the page. */
[role='slider'],
[role='img'] {
  touch-action: pan-y !important;
}
