import type { Href } from 'expo-router';

export const getJobHref = (id: string): Href => ({ pathname: '/jobs/[id]', params: { id } });

export const getEditorHref = (id: string): Href => ({
  pathname: '/jobs/[id]/edit',
  params: { id },
});

export const getRunHref = (runId: string): Href => ({
  pathname: '/jobs/runs/[runId]',
  params: { runId },
});
