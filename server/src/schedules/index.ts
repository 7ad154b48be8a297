export { fireDueSchedules, recordSuccess } from './fire';
export { scheduleRoutes } from './routes';
