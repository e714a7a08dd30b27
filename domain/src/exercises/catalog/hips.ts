import { ARMS, defineExercises, LEGS, TRUNK, WHOLE_BODY } from './defineExercises';

export const HIP_EXERCISES = [
  ...defineExercises(
    {
      pattern: 'bridge',
      primaryMuscles: ['glutes'],
      secondaryMuscles: ['hamstrings', 'lowerBack'],
      loadedAreas: [...TRUNK, ...LEGS, 'neck'],
      position: 'floor',
    },
    [
      {
        id: 'glute-bridge',
        name: 'Glute bridge',
        repRange: [10, 20],
        instructions:
          'Lie with your knees bent and arms relaxed, lift your hips through your heels, and pause.',
      },
      {
        id: 'single-leg-glute-bridge',
        name: 'Single-leg glute bridge',
        difficulty: 'intermediate',
        isEachSide: true,
        repRange: [6, 12],
        instructions:
          'With one foot planted and the other leg raised, lift your hips and keep them level.',
      },
      {
        id: 'glute-bridge-march',
        name: 'Glute bridge march',
        isEachSide: true,
        repRange: [6, 12],
        instructions: 'Hold a bridge and lift one foot at a time without letting your hips drop.',
      },
      {
        id: 'dumbbell-glute-bridge',
        name: 'Dumbbell glute bridge',
        equipment: ['dumbbells'],
        repRange: [10, 15],
        loadedAreas: [...TRUNK, ...LEGS, 'neck', 'elbows', 'wrists'],
        instructions:
          'Roll one dumbbell onto your hips and let it rest there, then lift your hips and pause.',
      },
      {
        id: 'hip-thrust',
        name: 'Hip thrust',
        aliases: ['Bodyweight hip thrust'],
        equipment: ['bench'],
        repRange: [10, 20],
        loadedAreas: [...TRUNK, ...LEGS, 'shoulders', 'neck'],
        instructions:
          'With your upper back on the bench, lift your hips until your torso is level.',
      },
      {
        id: 'dumbbell-hip-thrust',
        name: 'Dumbbell hip thrust',
        equipment: ['dumbbells', 'bench'],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions:
          'With your upper back on the bench and a dumbbell on your hips, lift until level.',
      },
      {
        id: 'barbell-hip-thrust',
        name: 'Barbell hip thrust',
        equipment: ['barbell', 'bench'],
        difficulty: 'intermediate',
        repRange: [6, 12],
        loadedAreas: WHOLE_BODY,
        instructions:
          'With a padded bar across your hips, drive up with your ribs down and pause at the top.',
      },
      {
        id: 'machine-hip-thrust',
        name: 'Machine hip thrust',
        equipment: ['machines'],
        position: 'reclined',
        loadedAreas: [...TRUNK, ...LEGS, 'shoulders', 'neck'],
        instructions:
          'Fasten the belt across your hips, drive up through your heels, and lower slowly.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'hipExtension',
      primaryMuscles: ['glutes'],
      secondaryMuscles: ['hamstrings'],
      loadedAreas: WHOLE_BODY,
      position: 'standing',
      isEachSide: true,
      repRange: [10, 15],
    },
    [
      {
        id: 'standing-hip-extension',
        name: 'Standing hip extension',
        difficulty: 'gentle',
        loadedAreas: [...LEGS, 'back'],
        instructions:
          'Stand tall beside a chair and move one straight leg back without arching your back.',
      },
      {
        id: 'donkey-kick',
        name: 'Donkey kick',
        aliases: ['Glute kickback on floor'],
        position: 'kneeling',
        instructions: 'On hands and knees, press one heel toward the ceiling with your back still.',
      },
      {
        id: 'cable-glute-kickback',
        name: 'Cable glute kickback',
        aliases: ['Standing cable glute kickback'],
        equipment: ['machines'],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS],
        instructions: 'With a cuff on your ankle, hold the frame and drive that leg back.',
      },
      {
        id: 'machine-glute-kickback',
        name: 'Machine glute kickback',
        equipment: ['machines'],
        instructions:
          'Lean on the pad, press one foot back until your hip is straight, and return slowly.',
      },
      {
        id: 'seated-glute-squeeze',
        name: 'Seated glute squeeze',
        position: 'seated',
        difficulty: 'gentle',
        isEachSide: false,
        loadedAreas: ['hips'],
        instructions: 'Sit tall, squeeze your buttocks for three seconds, and release.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'hipAbduction',
      primaryMuscles: ['glutes'],
      loadedAreas: ['hips', 'knees'],
      position: 'seated',
      repRange: [10, 20],
    },
    [
      {
        id: 'machine-hip-abduction',
        name: 'Machine hip abduction',
        aliases: ['Machine hip abductor'],
        equipment: ['machines'],
        instructions: 'Press the pads apart with your thighs, pause, and return slowly.',
      },
      {
        id: 'seated-band-hip-abduction',
        name: 'Seated band hip abduction',
        equipment: ['bands'],
        difficulty: 'gentle',
        instructions: 'With a band above your knees, press your thighs apart and return slowly.',
      },
      {
        id: 'lateral-band-walk',
        name: 'Lateral band walk',
        equipment: ['bands'],
        position: 'standing',
        isEachSide: true,
        repRange: [8, 12],
        loadedAreas: [...TRUNK, ...LEGS],
        instructions: 'With a band above your knees, hold a shallow squat and step sideways.',
      },
      {
        id: 'standing-hip-abduction',
        name: 'Standing hip abduction',
        position: 'standing',
        difficulty: 'gentle',
        isEachSide: true,
        repRange: [8, 15],
        loadedAreas: LEGS,
        instructions:
          'Stand tall beside a chair and lift one leg to the side with your toes forward.',
      },
      {
        id: 'side-lying-leg-raise',
        name: 'Side-lying leg raise',
        aliases: ['Lateral leg raise'],
        position: 'floor',
        isEachSide: true,
        repRange: [10, 15],
        loadedAreas: [...TRUNK, 'shoulders', 'hips'],
        instructions: 'Lie on your side with your head supported and lift the straight top leg.',
      },
      {
        id: 'clamshell',
        name: 'Clamshell',
        position: 'floor',
        difficulty: 'gentle',
        isEachSide: true,
        repRange: [10, 15],
        loadedAreas: ['shoulders', 'hips'],
        instructions:
          'Lie on your side with your head supported and knees bent, and open the top knee.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'hipAdduction',
      primaryMuscles: ['adductors'],
      loadedAreas: ['hips', 'knees'],
      position: 'seated',
      repRange: [10, 15],
    },
    [
      {
        id: 'machine-hip-adduction',
        name: 'Machine hip adduction',
        aliases: ['Machine hip adductor'],
        equipment: ['machines'],
        instructions: 'Squeeze the pads together with your thighs, pause, and open slowly.',
      },
      {
        id: 'seated-towel-squeeze',
        name: 'Seated towel squeeze',
        difficulty: 'gentle',
        loadedAreas: ['hips'],
        instructions: 'Squeeze a rolled towel between your thighs for three seconds, and release.',
      },
    ],
  ),
];
