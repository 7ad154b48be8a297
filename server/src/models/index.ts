export { howToEnable } from './access';
export { openModels, type Models } from './models';
export { modelRoutes } from './routes';
