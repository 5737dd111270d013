import type { map as english } from '../en/map';

export const map: typeof english = {
  racingLine: '走行ラインの地図',
  speedLegend: (slowest, fastest) => `速度。最も暗い色が${slowest}、最も明るい色が${fastest}`,
  zoomIn: '拡大',
  zoomOut: '縮小',

  lineOnTrace: '走行ライン上の計測ライン',
  placeOnTrace: 'ラップを始める位置をコース上でタップしてください。',
  moveOnTrace: 'リングをドラッグするか、コースをタップして動かします。',
  earlier: 'ラインを手前へ',
  later: 'ラインを先へ',

  lineOnMap: '地図上の計測ライン',
  tapEnds: {
    none: '計測ラインの位置で、コースの片端をタップしてください。',
    centre: '反対側の端をタップします。1点のままでも使えます。',
    ends: '端の近くをタップすると、その端が動きます。',
  },
  nudges: {
    north: 'ラインを北へ動かす',
    south: 'ラインを南へ動かす',
    east: 'ラインを東へ動かす',
    west: 'ラインを西へ動かす',
  },
};
