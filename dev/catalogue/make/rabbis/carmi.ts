import type { Rabbi } from '../types';

export const carmi: Rabbi = {
  id: 'd51e036a-b41b-48de-a1c9-9f33a7102a56',
  slug: 'carmi',
  name: 'Rabbi N. Carmi',
  bio: 'Has not given permission, so his lessons stay hidden. He is a fictional sample teacher.',
  permissionGranted: false,
  voice: { name: 'rms', pitchHz: 102, stretch: 1.1 },
  look: {
    skin: '#E2B08A',
    hair: '#6A5440',
    beardLength: 100,
    kippah: '#3A3A44',
    jacket: '#33363E',
    tie: '#5F7040',
    wearsGlasses: true,
    portraitGround: '#E4DFD1',
  },
  room: {
    wall: '#22221E',
    wood: '#66604E',
    books: ['#6A6E46', '#8A5A3A', '#44566A', '#A49468', '#5A3A3A', '#3A4A40'],
  },
  lessons: [
    {
      id: '8a53e0ca-45dc-4fd1-8ec5-3a5573f0bfb5',
      slug: 'on-one-foot',
      title: 'On one foot',
      topics: ['Character'],
      publishedAt: '2026-12-04T08:00:00.000Z',
      status: 'published',
      hasTranscript: true,
      setting: 'library',
      lines: [
        'A stranger comes to Hillel with an impossible request.',
        'Teach me the whole Torah, while I stand on one foot.',
        'The story is in Shabbat 31a, and Hillel does not send him away.',
        'What is hateful to you, he says, do not do to your fellow.',
        'That is the whole Torah. The rest is its explanation. Go and learn.',
        'You already know what it is like to be interrupted, or ignored, or kept waiting.',
        'Let that knowledge guide you.',
        'But do not forget those last three words.',
        'One sentence is enough to get you through the door.',
        'Then put your other foot down, and start walking.',
      ],
    },
  ],
};
