import { beforeAll, describe } from 'vitest';

import { defineAccessContract } from './contract/access';
import { defineAgentsContract } from './contract/agents';
import { defineSchedulesContract, defineTasksContract } from './contract/jobs';
import { defineA2aContract, defineMcpContract } from './contract/participants';
import { startRealServer, startStandIn, type Subject } from './contract/subjects';

describe.each([
  ['the stand-in', startStandIn],
  ['the real server', startRealServer],
])('%s', (_name, start) => {
  let started: Subject;
  const getSubject = () => started;

  beforeAll(async () => {
    started = await start();
    return started.close;
  });

  describe('access', () => defineAccessContract(getSubject));
  describe('agents', () => defineAgentsContract(getSubject));
  describe('MCP', () => defineMcpContract(getSubject));
  describe('A2A', () => defineA2aContract(getSubject));
  describe('tasks', () => defineTasksContract(getSubject));
  describe('schedules', () => defineSchedulesContract(getSubject));
});
