import type { Trade } from '@tradesman/contract/rules/trades';

export interface Offer {
  name: string;
  priceFrom: number;
  durationMinutes: number;
  /** What a customer who books it writes. */
  description: string;
}

const offer = (name: string, priceFrom: number, durationMinutes: number, description: string): Offer => ({
  name,
  priceFrom,
  durationMinutes,
  description,
});

export const CATALOGUE: Record<Trade, { firm: string; skills: string[]; offers: Offer[] }> = {
  plumber: {
    firm: 'Plumbing',
    skills: ['Leaks', 'Boilers', 'Bathrooms', 'Drains'],
    offers: [
      offer('Fix a leak', 70, 60, 'The pipe under the kitchen sink drips.'),
      offer('Boiler service', 120, 90, 'No hot water since Sunday.'),
      offer('Unblock a drain', 85, 60, 'The shower takes ten minutes to empty.'),
    ],
  },
  mason: {
    firm: 'Masonry',
    skills: ['Brickwork', 'Stone', 'Plaster', 'Chimneys'],
    offers: [
      offer('Site visit and quote', 30, 60, 'We would like to open up the kitchen wall.'),
      offer('Repair a crack', 140, 120, 'A crack has appeared above the back door.'),
      offer('Repoint a wall', 260, 180, 'The mortar of the garden wall is crumbling.'),
    ],
  },
  electrician: {
    firm: 'Electrical',
    skills: ['Rewiring', 'Lighting', 'Fuse boxes', 'Car chargers'],
    offers: [
      offer('Fit a socket', 60, 60, 'We need a double socket beside the desk.'),
      offer('Find a fault', 90, 90, 'The power trips whenever the oven is on.'),
      offer('Safety inspection', 150, 120, 'We have just moved in, and the wiring looks old.'),
    ],
  },
  carpenter: {
    firm: 'Joinery',
    skills: ['Doors', 'Shelving', 'Floors', 'Kitchens'],
    offers: [
      offer('Ease a door', 55, 60, 'The bedroom door scrapes the floor.'),
      offer('Put up shelves', 110, 120, 'Four shelves for the alcove in the living room.'),
      offer('Repair a floor', 190, 180, 'Several boards in the hall creak and sag.'),
    ],
  },
  painter: {
    firm: 'Decorating',
    skills: ['Interiors', 'Wallpaper', 'Woodwork', 'Shutters'],
    offers: [
      offer('Colour advice and quote', 25, 60, 'Two bedrooms and a hall need a fresh coat.'),
      offer('Touch up a wall', 80, 120, 'An old leak has left a stain on the wall.'),
      offer('Paint a small room', 240, 180, 'The box room is to become a nursery.'),
    ],
  },
  locksmith: {
    firm: 'Locks',
    skills: ['Lockouts', 'Security doors', 'Safes', 'Window locks'],
    offers: [
      offer('Open a door', 80, 30, 'The key has snapped in the cellar door.'),
      offer('Change a lock', 110, 60, 'We have lost a set of keys to the front door.'),
      offer('Security check', 50, 60, 'Our insurer asks for better locks.'),
    ],
  },
  other: {
    firm: 'Repairs',
    skills: ['Furniture', 'Tiling', 'Gutters', 'Curtain rails'],
    offers: [
      offer('Odd jobs', 40, 60, 'A mirror and two curtain rails to put up.'),
      offer('Assemble furniture', 65, 90, 'A wardrobe has come in three flat boxes.'),
      offer('Clear the gutters', 95, 120, 'The gutter overflows whenever it rains.'),
    ],
  },
};
