export const MEAL_PLANS_ERROR_CODES = {
  planKcalOutOfRange: 'failed-precondition',
  planTooFewRecipes: 'failed-precondition',
  planProteinTooHigh: 'failed-precondition',
  planProteinTooLow: 'failed-precondition',
  planNoAlternative: 'failed-precondition',
  plateWithoutFood: 'failed-precondition',
  plateImplausible: 'unavailable',
} as const;
