export const DEMO_TRACKS = [
  { title: 'First Light', artist: 'Harbour Lines', bpm: 120, colors: ['#2F5F63', '#F2C14E'] },
  { title: 'Open Road', artist: 'Vela', bpm: 115, colors: ['#7D2E46', '#F7A072'] },
  { title: 'Higher Ground', artist: 'Kite Club', bpm: 128, colors: ['#23335F', '#8FB8ED'] },
  { title: 'Undertow', artist: 'Marlo', bpm: 132, colors: ['#5A6B37', '#EFE5C8'] },
  { title: 'Neon Mile', artist: 'Night Shift', bpm: 128, colors: ['#3E2C5B', '#E58BC5'] },
  { title: 'Afterglow', artist: 'Vela', bpm: 130, colors: ['#B5651D', '#2B2018'] },
  { title: 'Red Line', artist: 'Kite Club', bpm: 146, colors: ['#8C2F1B', '#FFD3B0'] },
  { title: 'Slow Tide', artist: 'Harbour Lines', bpm: 102, colors: ['#1F4A5C', '#BFE3E0'] },
  { title: 'Deep Water', artist: 'Marlo', bpm: null, colors: ['#202A44', '#6C7FB0'] },
] as const;

/** `trackIndexes` refers to `DEMO_TRACKS`, and `tempoPercents` has the tempo of each entry. */
export const DEMO_PLAYLISTS = [
  {
    name: 'Monday Step',
    tagIds: ['step', 'cardio'],
    favourite: true,
    trackIndexes: [0, 1, 2, 3, 4, 5, 7],
    tempoPercents: [0, 8, 0, -3, 5, 0, 0],
  },
  {
    name: 'Ride 45',
    tagIds: ['cycling'],
    favourite: true,
    trackIndexes: [1, 4, 6, 3, 7],
    tempoPercents: [0, 0, 0, 6, 0],
  },
  {
    name: 'Lunch HIIT',
    tagIds: ['strength'],
    favourite: false,
    trackIndexes: [2, 6, 5, 4],
    tempoPercents: [9, -4, 8, 9],
  },
  {
    name: 'Mat Flow',
    tagIds: ['pilates'],
    favourite: false,
    trackIndexes: [7, 1, 8],
    tempoPercents: [0, -9, 0],
  },
];
