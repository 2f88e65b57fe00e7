export * from './coachRecords';
export * from './conversation';
export * from './selectCoachRecords';
