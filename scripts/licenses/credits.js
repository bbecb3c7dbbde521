// The data, fonts and icons that ship in the app. `id` is the key of the attribution in
// locales/en/licenses.json. `copyright` is given where the package's license file lacks it.

const describeFont = (id, name, packageSuffix) => ({
  id,
  name,
  license: 'OFL-1.1',
  url: `https://fonts.google.com/specimen/${name.replaceAll(' ', '+')}`,
  licensePath: `@expo-google-fonts/${packageSuffix}/LICENSE_FONT`
});

export const DATA_CREDITS = [
  {
    id: 'colorNames',
    name: 'Color Names',
    license: 'MIT',
    url: 'https://github.com/meodai/color-names',
    licensePath: 'color-name-list/LICENSE'
  },
  {
    id: 'sanzoWada',
    name: 'A Dictionary of Color Combinations',
    license: 'MIT',
    url: 'https://github.com/mattdesl/dictionary-of-colour-combinations',
    licensePath: 'dictionary-of-colour-combinations/LICENSE.md'
  },
  {
    id: 'thing',
    name: 'thi.ng Color Palettes',
    license: 'Apache-2.0',
    url: 'https://thi.ng/color-palettes',
    copyright: '© 2021 - 2025 Karsten Schmidt',
    licensePath: '@thi.ng/color-palettes/LICENSE'
  },
  {
    id: 'colorBrewer',
    name: 'ColorBrewer',
    license: 'Apache-2.0',
    url: 'https://colorbrewer2.org/',
    licensePath: 'colorbrewer/LICENSE.txt'
  },
  {
    id: 'cartoColors',
    name: 'CARTOColors',
    license: 'CC-BY-4.0',
    url: 'https://github.com/CartoDB/CartoColor',
    // The package has no license file. CC BY 4.0, section 3(a)(1)(C), accepts the license's URI.
    notice:
      'CARTOColors is licensed under Creative Commons Attribution 4.0 International: ' +
      'https://creativecommons.org/licenses/by/4.0/\n\n' +
      'The material is offered as-is, without warranties, as section 5 of that license states.'
  },
  {
    id: 'chromotome',
    name: 'Chromotome',
    license: 'MIT',
    url: 'https://github.com/kgolid/chromotome',
    licensePath: 'chromotome/LICENSE'
  }
];

export const FONT_CREDITS = [
  describeFont('inter', 'Inter', 'inter'),
  describeFont('anton', 'Anton', 'anton'),
  describeFont('dmSerifDisplay', 'DM Serif Display', 'dm-serif-display'),
  describeFont('outfit', 'Outfit', 'outfit'),
  {
    id: 'ionicons',
    name: 'Ionicons',
    license: 'MIT',
    url: 'https://github.com/ionic-team/ionicons',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    licensePath: '@expo/vector-icons/LICENSE'
  }
];
