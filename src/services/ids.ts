import { platform } from './platform/current';

export const newId = (): string => platform().randomUuid();
