import { defineExercises, LEGS, TRUNK, UPPER_BODY, WHOLE_BODY } from './defineExercises';

export const INTERVAL_CARDIO = [
  ...defineExercises(
    {
      pattern: 'intervalCardio',
      category: 'cardio',
      primaryMuscles: ['quads', 'calves'],
      secondaryMuscles: ['glutes', 'hipFlexors'],
      loadedAreas: [...TRUNK, ...LEGS, 'neck', 'chest'],
      position: 'standing',
      impact: 'high',
      difficulty: 'intermediate',
      tracking: 'time',
    },
    [
      {
        id: 'high-knees',
        name: 'High knees',
        difficulty: 'beginner',
        instructions: 'Run in place with your arms relaxed, lifting your knees toward hip height.',
      },
      {
        id: 'butt-kicks',
        name: 'Butt kicks',
        difficulty: 'beginner',
        instructions: 'Jog in place with your arms relaxed, flicking your heels up behind you.',
      },
      {
        id: 'fast-feet',
        name: 'Fast feet',
        difficulty: 'beginner',
        instructions: 'In a shallow squat, patter your feet as quickly as you can.',
      },
      {
        id: 'skater-hops',
        name: 'Skater hops',
        loadedAreas: [...TRUNK, ...LEGS, 'shoulders', 'neck', 'chest'],
        instructions: 'Hop from side to side and land softly on one bent leg.',
      },
      {
        id: 'jump-squat',
        name: 'Jump squat',
        tracking: 'reps',
        repRange: [6, 10],
        loadedAreas: [...TRUNK, ...LEGS, 'shoulders', 'neck', 'chest'],
        instructions: 'Squat, jump straight up, and land softly into the next squat.',
      },
      {
        id: 'jumping-jacks',
        name: 'Jumping jacks',
        difficulty: 'beginner',
        loadedAreas: [...TRUNK, ...LEGS, 'shoulders', 'neck', 'chest'],
        instructions: 'Jump your feet wide as your arms go overhead, then jump back.',
      },
      {
        id: 'burpee',
        name: 'Burpee',
        position: 'floor',
        tracking: 'reps',
        repRange: [5, 10],
        loadedAreas: WHOLE_BODY,
        instructions: 'Squat, jump your feet back to a plank, jump them in, and leap up.',
      },
      {
        id: 'mountain-climbers',
        name: 'Mountain climbers',
        position: 'floor',
        loadedAreas: WHOLE_BODY,
        instructions: 'From a high plank, drive your knees toward your chest in turn.',
      },
      {
        id: 'jump-rope',
        name: 'Jump rope',
        aliases: ['Skipping'],
        loadedAreas: WHOLE_BODY,
        instructions:
          'Bounce low on the balls of your feet and turn your wrists, with or without a rope.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'intervalCardio',
      category: 'cardio',
      primaryMuscles: ['quads', 'calves'],
      secondaryMuscles: ['glutes'],
      loadedAreas: [...TRUNK, ...LEGS],
      position: 'standing',
      tracking: 'time',
    },
    [
      {
        id: 'power-march',
        name: 'Power march',
        instructions: 'March fast in place with high knees and relaxed arms.',
      },
      {
        id: 'side-shuffle',
        name: 'Side shuffle',
        instructions: 'Stay low and take three quick steps each way without crossing your feet.',
      },
      {
        id: 'quick-step-ups',
        name: 'Quick step-ups',
        loadedAreas: LEGS,
        instructions:
          'Step up and down a low step at a brisk pace, changing the lead foot halfway.',
      },
      {
        id: 'step-jacks',
        name: 'Step jacks',
        loadedAreas: [...LEGS, 'shoulders', 'neck', 'chest', 'abdomen'],
        instructions: 'Step one foot out as your arms go overhead, and alternate sides.',
      },
      {
        id: 'shadow-boxing',
        name: 'Shadow boxing',
        aliases: ['Boxing'],
        primaryMuscles: ['shoulders'],
        secondaryMuscles: ['obliques', 'calves'],
        loadedAreas: WHOLE_BODY,
        instructions:
          'Stay light on your feet and throw quick punches without locking your elbows.',
      },
      {
        id: 'air-bike',
        name: 'Air bike',
        aliases: ['Assault bike'],
        equipment: ['cardioMachines'],
        position: 'seated',
        difficulty: 'intermediate',
        loadedAreas: WHOLE_BODY,
        instructions: 'Push, pull and pedal hard, then turn the pedals slowly during the rest.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'intervalCardio',
      category: 'cardio',
      primaryMuscles: ['shoulders'],
      loadedAreas: [...UPPER_BODY, ...TRUNK],
      position: 'seated',
      difficulty: 'gentle',
      tracking: 'time',
    },
    [
      {
        id: 'seated-punches',
        name: 'Seated punches',
        instructions: 'Sit with your back supported and punch forward briskly with alternate arms.',
      },
      {
        id: 'seated-arm-jacks',
        name: 'Seated arm jacks',
        loadedAreas: ['shoulders', 'neck', 'chest'],
        instructions: 'Sit tall and sweep your arms out and up at a brisk pace.',
      },
      {
        id: 'seated-running-arms',
        name: 'Seated running arms',
        loadedAreas: ['shoulders', 'elbows', 'chest'],
        instructions: 'Sit with your back supported and pump your bent arms close to your sides.',
      },
      {
        id: 'seated-fast-march',
        name: 'Seated fast march',
        primaryMuscles: ['hipFlexors'],
        loadedAreas: [...TRUNK, 'hips', 'ankles'],
        instructions:
          'Sit tall and lift your thighs in turn at a brisk pace, placing each foot softly.',
      },
      {
        id: 'seated-alternating-kicks',
        name: 'Seated alternating kicks',
        primaryMuscles: ['quads'],
        loadedAreas: ['knees'],
        instructions:
          'Sit back with your thighs supported and kick each lower leg forward in turn.',
      },
      {
        id: 'seated-quick-heel-taps',
        name: 'Seated quick heel taps',
        primaryMuscles: ['calves'],
        loadedAreas: ['ankles'],
        instructions:
          'Keep your toes down and tap your heels in turn as quickly as is comfortable.',
      },
    ],
  ),
];
