export {
  announce,
  announceChatDeleted,
  announceScheduleRemoved,
  dependantsOf,
  getSearchableFeatures,
  leaveServer,
  stopWork,
} from './feature';
export type { Dependant, Feature, FoundNote, Leftover, Subject } from './feature';
export { deleteAllData, launch, LaunchError } from './launch';
