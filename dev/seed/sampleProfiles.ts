import type { Application } from '@fuelmark/domain/directory';

const TRAINER = {
  type: 'trainer',
  credentials: 'Certified Personal Trainer, Cascade Fitness Council, no. 48213. First aid and CPR.',
} as const;
const STUDIO = {
  type: 'studio',
  credentials: 'Registered facility, Cascade Fitness Council, no. 48213. Insured for classes.',
} as const;

export const TRAINER_LOGIN_PROFILE: Application = {
  ...TRAINER,
  name: 'Maya Kapoor',
  city: 'Portland, OR',
  location: { lat: 45.53, lng: -122.7 },
  bio: 'Barbell coaching for people who never thought of themselves as lifters. I work with first-timers and with people coming back from surgery, at my garage gym or online.',
  specialties: ['strength', 'beginners', 'recovery'],
};

export const STUDIO_LOGIN_PROFILE: Application = {
  ...STUDIO,
  name: 'Northside Studio',
  city: 'Portland, OR',
  location: { lat: 45.56, lng: -122.67 },
  bio: 'Classes of twelve at most, from 6 am to 8 pm. Your first one is a slow walk through the basics, and there’s a play corner for kids.',
  specialties: ['groupClasses', 'mobility', 'pilates'],
};

/** By username. */
export const APPROVED_PROFILES: Record<string, Application> = {
  coach_daniel: {
    ...TRAINER,
    name: 'Daniel Okafor',
    city: 'Beaverton, OR',
    location: { lat: 45.49, lng: -122.8 },
    bio: 'Speed and strength for school athletes, planned around the season and exams. Parents are welcome at every session.',
    specialties: ['teens', 'sports'],
  },
  helen_moves: {
    ...TRAINER,
    name: 'Helen Varga',
    city: 'Portland, OR',
    location: { lat: 45.52, lng: -122.68 },
    bio: 'Balance, stairs and getting up from the floor. I come to your home, and most of my clients are over 65.',
    specialties: ['olderAdults', 'mobility'],
  },
  riverbend_collective: {
    ...STUDIO,
    name: 'Riverbend Boxing and Conditioning Collective',
    city: 'Vancouver, WA',
    location: { lat: 45.63, lng: -122.67 },
    bio: 'A member-run gym with two rings and an open floor. No sparring until you ask for it.',
    specialties: ['martialArts', 'groupClasses', 'endurance', 'fatLoss', 'teens'],
  },
  studio_lumiere: {
    ...STUDIO,
    name: 'Studio Lumière',
    city: 'Montréal',
    location: null,
    bio: 'Yoga in French and English, with prenatal classes on weekday mornings.',
    specialties: ['yoga', 'pregnancy'],
  },
};

export const APPLICANT_PROFILES = {
  lena_runs_far: {
    ...TRAINER,
    name: 'Lena Fischer',
    city: 'Eugene, OR',
    location: { lat: 44.05, lng: -123.09 },
    bio: 'From a first 5K to a trail marathon, on three runs a week.',
    specialties: ['endurance', 'beginners'],
  },
  ironwood_gym: {
    ...STUDIO,
    name: 'Ironwood Barbell Club',
    city: 'Salem, OR',
    location: { lat: 44.94, lng: -123.04 },
    bio: 'Eight platforms, coached evenings and a quiet hour at noon.',
    specialties: ['strength', 'muscle'],
  },
  tomas_trains: {
    ...TRAINER,
    name: 'Tomás Reyes',
    city: 'Gresham, OR',
    location: null,
    bio: 'Thirty-minute sessions for parents who have thirty minutes.',
    specialties: ['fatLoss', 'nutrition'],
  },
} satisfies Record<string, Application>;
