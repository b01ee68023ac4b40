import { getContrast } from 'color2k';

/** The text colour for a label: wherever white falls short of 4.5:1, black reaches it. */
export const labelInk = (ground: string) => (getContrast(ground, '#ffffff') >= 4.5 ? '#ffffff' : '#000000');
