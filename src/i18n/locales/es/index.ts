import access from './access.json';
import backup from './backup.json';
import chats from './chats.json';
import common from './common.json';
import conversation from './conversation.json';
import faults from './faults.json';
import folders from './folders.json';
import jobs from './jobs.json';
import notes from './notes.json';
import providers from './providers.json';
import servers from './servers.json';
import settings from './settings.json';
import shell from './shell.json';
import transcript from './transcript.json';
import usage from './usage.json';

export const words = {
  access,
  backup,
  chats,
  common,
  conversation,
  faults,
  folders,
  jobs,
  notes,
  providers,
  servers,
  settings,
  shell,
  transcript,
  usage,
};
