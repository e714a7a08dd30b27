export type WorkoutsParams = { LogWorkout: undefined; ActiveWorkout: undefined };
