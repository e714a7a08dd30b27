import type { WorkoutSummary } from '@fuelmark/domain/feed';
import type { ReportReason } from '@fuelmark/domain/reports';
import { KETTLEBELLS_SVG, SUNRISE_TRAIL_SVG } from './feedPhotos';

export interface SampleContent {
  username: string;
  text: string;
  reportReasons?: ReportReason[];
}

export interface SamplePost extends SampleContent {
  hoursAgo: number;
  likeCount: number;
  photoSvg?: string;
  workout?: Pick<WorkoutSummary, 'title' | 'minutes'> & Partial<WorkoutSummary>;
  comments?: SampleContent[];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    username: 'maya_k',
    hoursAgo: 0.42,
    text: 'First time past 100 kg since the move. Slow reps, long rests, no regrets.',
    workout: {
      title: 'Heavy pull day',
      minutes: 54,
      setCount: 18,
      volumeKilograms: 7310,
      hasRecord: true,
    },
    likeCount: 9,
    comments: [
      { username: 'sam_lifts', text: 'Huge. Belt or no belt?' },
      { username: 'maya_k', text: 'Belt for the top set only.' },
      { username: 'priya_climbs', text: 'That last rep looked easy from the next platform.' },
    ],
  },
  {
    username: 'ruth_w',
    hoursAgo: 2,
    text: 'Six weeks with the new knee. Twenty minutes, all seated, all done.',
    workout: { title: 'Gentle upper body', minutes: 20 },
    likeCount: 10,
    comments: [
      { username: 'jo_runs', text: 'Six weeks already. Well done, Ruth!' },
      {
        username: 'shred_boss',
        text: 'My tea heals joints twice as fast. Message me and skip the physio.',
        reportReasons: ['unsafe', 'salesPitch'],
      },
    ],
  },
  {
    username: 'theo_trail_and_track',
    hoursAgo: 5,
    text: 'Out the door at 5:40. The ridge made up for it.',
    photoSvg: SUNRISE_TRAIL_SVG,
    workout: { title: 'Long trail run with hill repeats at the reservoir', minutes: 72 },
    likeCount: 7,
  },
  {
    username: 'shred_boss',
    hoursAgo: 7,
    text: 'Want to get paid to get fit? I have 5 spots on my team. Be your own boss, message me!',
    likeCount: 0,
    reportReasons: ['salesPitch', 'salesPitch', 'spam'],
  },
  {
    username: 'northside_studio',
    hoursAgo: 26,
    text: 'Fourteen people, four hundred swings, one broken fan. See you next week.',
    photoSvg: KETTLEBELLS_SVG,
    workout: { title: 'Kettlebell class', minutes: 45 },
    likeCount: 6,
    comments: [{ username: 'priya_climbs', text: 'My hamstrings have filed a complaint.' }],
  },
  {
    username: 'sam_lifts',
    hoursAgo: 50,
    text: 'Squeezed this in during nap time. Added 2.5 kg to every set.',
    workout: { title: 'Legs and core', minutes: 35, setCount: 14, volumeKilograms: 3120 },
    likeCount: 4,
  },
  {
    username: 'jo_runs',
    hoursAgo: 75,
    text: 'Ran the whole loop without walking for the first time.',
    workout: { title: 'Easy run', minutes: 32 },
    likeCount: 8,
  },
  {
    username: 'priya_climbs',
    hoursAgo: 120,
    text: 'One strict pull-up. It took five months and I am telling everyone.',
    likeCount: 10,
  },
];
