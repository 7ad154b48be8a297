export { recordSuccess, startScheduler } from './fire';
export { scheduleRoutes } from './routes';
