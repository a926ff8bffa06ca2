// Model-written sample text for the development data.

/** What divers say about particular sites, by site name, and how many of them review it. */
export const SITE_REVIEW_PLANS: Record<string, { reviewCount: number; highlights: string[] }> = {
  'Jackson Reef': {
    reviewCount: 23,
    highlights: [
      'The coral garden on the south side is the best I have seen in Tiran: fire coral, anthias everywhere and a hawksbill feeding at 12 m.',
      'We dropped into the blue on the north side and had four scalloped hammerheads pass below us. Worth the early start.',
      'Turn round before the western corner. The current picks up very quickly there and pulls you out towards the shipping lane.',
      'Found the red anemone at 28 m, then spent the rest of the dive on the shallow wall among the fusiliers.',
    ],
  },
  'SS Thistlegorm': {
    reviewCount: 21,
    highlights: [
      'Motorbikes, trucks and rifles, all still stacked in the holds. Do the outside first and go in on the second dive.',
      'Stay on the mooring line on the way up, and remember which one is yours. There were nine boats above us.',
      'The locomotive lies about 30 m off the port side. Most groups skip it, so we had it to ourselves.',
    ],
  },
  'Shark and Yolanda Reef': {
    reviewCount: 18,
    highlights: [
      'A wall of snapper and batfish off Shark Reef, then a drift across the saddle to the famous cargo of toilets.',
      'The wall just keeps going down. Watch your depth, because there is nothing below to judge it by.',
    ],
  },
  'Dahab Blue Hole': {
    reviewCount: 15,
    highlights: [
      'Enter at the Bells, drop through the chimney and follow the wall to the saddle. Coming out into the blue is unforgettable.',
    ],
  },
  'USAT Liberty': {
    reviewCount: 14,
    highlights: [
      'Be in the water by six for the bumphead parrotfish. The pebble entry is awkward, so wear boots.',
    ],
  },
  'Blue Corner': {
    reviewCount: 13,
    highlights: ['Hooked in at the edge and watched grey reef sharks hang in the current for half an hour.'],
  },
  'Thomas Reef': {
    reviewCount: 11,
    highlights: ['Small enough to circle in one dive if the tide allows. Huge gorgonians above the canyon.'],
  },
  Zenobia: {
    reviewCount: 10,
    highlights: [
      'Lorries still chained to the deck and groupers that follow you around. You need four dives to see it all.',
    ],
  },
  'Richelieu Rock': {
    reviewCount: 9,
    highlights: [
      'So many glassfish that we lost sight of the rock. Our guide found a seahorse and two harlequin shrimp.',
    ],
  },
  Silfra: {
    reviewCount: 8,
    highlights: ['Like flying through glass. Your lips go numb in a minute, and you stop caring in two.'],
  },
  'Um El Faroud': {
    reviewCount: 8,
    highlights: [
      'A long swim from the inlet, so save gas for the way back. The stern and propeller are magnificent.',
    ],
  },
  'Salt Pier': {
    reviewCount: 7,
    highlights: [
      'Sunbeams between the pillars, tarpon in the shade and green turtles in the shallows on the way out.',
    ],
  },
};

/** Opening sentences that fit any site, by rating. */
export const OPINIONS_BY_RATING: Record<number, string[]> = {
  5: [
    'One of those dives where nobody wants to be the first to signal half a tank.',
    'Life on every surface, from the first minute to the safety stop.',
    'My third time here and it still surprises me.',
    'The best dive of our trip by a distance.',
    'Beautiful light, and more to look at than one tank allows.',
  ],
  4: [
    'A really enjoyable dive with plenty to see if you take it slowly.',
    'Easy to navigate, and the shallows are as good as the deep part.',
    'Good for photography, especially the small stuff.',
    'Well worth the trip, though we had to share it with two other groups.',
  ],
  3: [
    'A pleasant dive, but there are better ones close by.',
    'Fine once you get away from the entry, which was stirred up.',
    'Quieter than I expected, though we may have picked the wrong hour.',
  ],
  2: ['Too crowded to enjoy on the day we went.', 'We spent most of the dive working against the water.'],
};

/** Closing sentences that fit any site. */
export const TIPS = [
  'Go early, before the groups arrive.',
  'Bring a torch for the overhangs.',
  'Carry a surface marker buoy.',
  'I was glad of a hood by the end.',
  'Ask a local centre for a briefing first.',
  'Leave time for the last five metres.',
  'It suits a second dive of the day.',
];
