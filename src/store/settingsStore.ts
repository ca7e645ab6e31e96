import {z} from 'zod';
import type {KeyValueStorage} from '@/platform/keyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from './persistence/createPersistedStore';

export const MIN_INTENSITY = 0.2;
export const MAX_BLUETOOTH_OFFSET_MS = 300;

const mixSchema = z.int().min(0).max(100).default(50);

const settingsSchema = z.object({
  defaultVoiceBass: mixSchema,
  defaultMix: mixSchema,
  btOffsetMode: z.enum(['auto', 'manual']).default('auto'),
  btOffsetMs: z
    .int()
    .min(-MAX_BLUETOOTH_OFFSET_MS)
    .max(MAX_BLUETOOTH_OFFSET_MS)
    .default(0),
  intensity: z.number().min(MIN_INTENSITY).max(1).default(1),
  tapFilter: z.enum(['all', 'strong', 'off']).default('all'),
  keepAwake: z.boolean().default(true),
  isMuted: z.boolean().default(false),
  theme: z.enum(['auto', 'light', 'dark']).default('auto'),
  captionSize: z.enum(['small', 'medium', 'large']).default('medium'),
  seenTips: z.array(z.string()).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore(
  storage: KeyValueStorage,
): PersistedStore<Settings> {
  return createPersistedStore({
    storage,
    key: 'settings',
    version: 1,
    initialState: settingsSchema.parse({}),
    parseState: storedState => settingsSchema.parse(storedState),
  });
}
