import { fontFamily } from './metrics';

export const fontFiles = {
  [fontFamily.figures]: require('../../assets/fonts/SpaceMono-Regular.ttf'),
  [fontFamily.boldFigures]: require('../../assets/fonts/SpaceMono-Bold.ttf'),
};
