import type { Scheme } from '@/theme/palette';

export type Material = 'skin' | 'farSkin' | 'top' | 'farTop' | 'leggings' | 'farLeggings' | 'hair';

const FEATURES = { tie: '#FFC24B', eye: '#2E1714', white: '#FFFFFF', mouth: '#7E2A27' };

/** Every material keeps 3:1 against the backdrops of its scheme, and its outline against the floor too. */
export const PALETTES = {
  light: {
    ...FEATURES,
    skin: '#BC7448',
    skinRim: '#A25F38',
    farSkin: '#A8643C',
    farSkinRim: '#935330',
    top: '#0C9483',
    topRim: '#087A6D',
    farTop: '#097F71',
    farTopRim: '#066A5F',
    leggings: '#5A62D8',
    leggingsRim: '#474DB8',
    farLeggings: '#454BB2',
    farLeggingsRim: '#383D99',
    hair: '#74321A',
    hairRim: '#5A2512',
    hairShine: '#9A4C2A',
    brow: '#472014',
    cheek: '#DE5F4C',
  },
  dark: {
    ...FEATURES,
    skin: '#E2A074',
    skinRim: '#C88459',
    farSkin: '#C88459',
    farSkinRim: '#B8744E',
    top: '#2CC7B0',
    topRim: '#1BA794',
    farTop: '#1BA794',
    farTopRim: '#149181',
    leggings: '#8890F7',
    leggingsRim: '#6F77E2',
    farLeggings: '#6D75DF',
    farLeggingsRim: '#5D64CB',
    hair: '#C46333',
    hairRim: '#9C4C29',
    hairShine: '#D98450',
    brow: '#7A3A20',
    cheek: '#EE7F68',
  },
} satisfies Record<Scheme, Record<Material | `${Material}Rim`, string> & Record<string, string>>;

export type Tone = keyof typeof PALETTES.light;
export type Palette = Record<Tone, string>;
