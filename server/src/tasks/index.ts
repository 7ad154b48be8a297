export { prepareJob, requireRunnable } from './prepare';
export { taskRoutes } from './routes';
