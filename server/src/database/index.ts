export { databaseAnswers, openDatabase, type Database } from './connection';
export { isDatabaseOutage, isRefusedValue } from './errors';
