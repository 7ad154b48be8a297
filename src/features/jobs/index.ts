export { EditJobScreen } from './components/editor/EditJobScreen';
export { NewJobScreen } from './components/editor/NewJobScreen';
export { JobScreen } from './components/job/JobScreen';
export { JobsScreen } from './components/list/JobsScreen';
export { NewRunsDot } from './components/NewRunsDot';
export { RunScreen } from './components/run/RunScreen';
export { jobsFeature } from './feature';
