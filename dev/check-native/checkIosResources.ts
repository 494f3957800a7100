import {basename, dirname} from 'node:path';
import {listPaths, type ProjectFiles} from './projectFiles';

const INFO_PLIST_PATH = 'ios/Paralela/Info.plist';

/** Bundled by the pod of @react-native-vector-icons/material-design-icons. */
const ICON_FONT_NAME = 'MaterialDesignIcons.ttf';

interface ImageSet {
  readonly images: readonly {readonly filename: string}[];
}

function checkFonts(files: ProjectFiles): string[] {
  const bundledNames = [
    ICON_FONT_NAME,
    ...listPaths(files, /\.ttf$/).map(path => basename(path)),
  ];
  const listedNames: string[] =
    files[INFO_PLIST_PATH].match(/[\w-]+\.ttf/g) ?? [];
  return [
    ...bundledNames
      .filter(name => !listedNames.includes(name))
      .map(name => `${INFO_PLIST_PATH}: UIAppFonts does not list ${name}`),
    ...listedNames
      .filter(name => !bundledNames.includes(name))
      .map(name => `${INFO_PLIST_PATH}: ${name} does not exist`),
  ];
}

function checkImageSets(files: ProjectFiles): string[] {
  return listPaths(files, /\.(appiconset|imageset)\/Contents\.json$/).flatMap(
    path => {
      const {images}: ImageSet = JSON.parse(files[path]);
      return images
        .filter(({filename}) => !(`${dirname(path)}/${filename}` in files))
        .map(({filename}) => `${path}: ${filename} does not exist`);
    },
  );
}

export function checkIosResources(files: ProjectFiles): string[] {
  return [...checkFonts(files), ...checkImageSets(files)];
}
