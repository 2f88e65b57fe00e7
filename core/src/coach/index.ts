export * from './coachRecords';
export * from './containsDoseAdvice';
export * from './conversation';
export * from './selectCoachRecords';
