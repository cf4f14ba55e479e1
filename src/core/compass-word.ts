import { compassPoint } from './geometry';
import type { Translate } from './translate';

export const compassWord = (t: Translate, deg: number): string => t(`compass.${compassPoint(deg)}`);
