import { smellTypeSchema, timestampSchema, type SmellType } from '@waft/core';
import { z } from 'zod';
import { loadPersistedStore } from './loadPersistedStore';

const hiddenContributorsSchema = z.array(
  z.object({
    contributorId: z.string(),
    hiddenAt: timestampSchema,
    /** Identifies the entry in Settings, which never shows `contributorId`. */
    smellType: smellTypeSchema,
  }),
);

type HiddenContributors = z.infer<typeof hiddenContributorsSchema>;

function omitContributor(entries: HiddenContributors, contributorId: string): HiddenContributors {
  return entries.filter((entry) => entry.contributorId !== contributorId);
}

export async function loadHiddenContributorsStore() {
  const store = await loadPersistedStore('waft:hidden-contributors', hiddenContributorsSchema, []);
  return {
    ...store,
    hideContributor: (contributorId: string, smellType: SmellType) =>
      store.update((entries) => [
        { contributorId, smellType, hiddenAt: new Date().toISOString() },
        ...omitContributor(entries, contributorId),
      ]),
    unhideContributor: (contributorId: string) =>
      store.update((entries) => omitContributor(entries, contributorId)),
  };
}
