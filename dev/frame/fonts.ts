import { Asset } from 'expo-asset';

const files = require.context('../../assets/fonts', false, /\.ttf$/);

/** A device has the fonts built in. A browser fetches each when it first draws with it. */
export function declareFonts(): void {
  for (const path of files.keys()) {
    const family = path.replace(/^\.\/|\.ttf$/g, '');
    document.fonts.add(
      new FontFace(family, `url("${Asset.fromModule(files(path)).uri}")`, { display: 'swap' }),
    );
  }
}
