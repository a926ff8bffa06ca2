interface DataSource {
  name: string;
  description: string;
  url: string;
}

interface CreditGroup {
  topic: string;
  sources: DataSource[];
  note?: string;
}

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    topic: 'Map and dive sites',
    sources: [
      { name: '© Mapbox', description: 'The map', url: 'https://www.mapbox.com/about/maps' },
      {
        name: '© OpenStreetMap contributors',
        description: 'Map data and imported sites · ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
    note: 'An imported site names its own source. Community sites come from divers like you.',
  },
  {
    topic: 'Place search',
    sources: [
      { name: 'GeoNames', description: 'Towns · CC BY 4.0', url: 'https://www.geonames.org' },
      {
        name: 'Countries States Cities Database',
        description: 'Regions · ODbL',
        url: 'https://github.com/dr5hn/countries-states-cities-database',
      },
      {
        name: 'World countries',
        description: 'Countries · ODbL',
        url: 'https://github.com/mledoze/countries',
      },
      {
        name: 'Country Coder',
        description: 'Borders · ISC licence',
        url: 'https://github.com/rapideditor/country-coder',
      },
      {
        name: 'Natural Earth',
        description: 'Coastlines · public domain',
        url: 'https://www.naturalearthdata.com',
      },
    ],
    note: 'Our lists of islands, dive destinations and starter sites are model-compiled, and their positions are approximate.',
  },
  {
    topic: 'Species',
    sources: [
      { name: 'iNaturalist', description: 'Taxonomy and common names', url: 'https://www.inaturalist.org' },
    ],
  },
  {
    topic: 'Tides, sun and moon',
    sources: [
      {
        name: 'Neaps tide database',
        description: 'Tide stations. Each prediction names its source.',
        url: 'https://github.com/openwatersio/tide-database',
      },
      { name: 'SunCalc', description: 'Daylight and moon phases', url: 'https://github.com/mourner/suncalc' },
    ],
  },
];
