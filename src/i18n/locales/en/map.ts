export const map = {
  racingLine: 'Map of the racing line',
  speedLegend: (slowest: string, fastest: string): string =>
    `Speed, from ${slowest} in the darkest colour to ${fastest} in the lightest`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',

  lineOnTrace: 'Start/finish line on the racing line',
  placeOnTrace: 'Tap the track where a lap should start.',
  moveOnTrace: 'Drag the ring, or tap the track, to move the line.',
  earlier: 'Line earlier',
  later: 'Line later',

  lineOnMap: 'Start/finish line on the map',
  tapEnds: {
    none: 'Tap one edge of the track at the start/finish line.',
    centre: 'Tap the other edge, or leave it as one point.',
    ends: 'Tap near an end to move it.',
  },
  nudges: {
    north: 'Move the line north',
    south: 'Move the line south',
    east: 'Move the line east',
    west: 'Move the line west',
  },
};
