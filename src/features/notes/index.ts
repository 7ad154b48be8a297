export { saveAsNote } from './actions';
export { NoteChip } from './components/NoteChip';
export { NotePicker } from './components/NotePicker';
export { NoteScreen } from './components/NoteScreen';
export { NotesScreen } from './components/NotesScreen';
export { notesFeature } from './feature';
export { notes, getNotesLimitError, getNoteTitle, snapshotNotes } from './store';
