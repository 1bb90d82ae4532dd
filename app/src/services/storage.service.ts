import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const FORMAT_VERSION = 1;
const UNREADABLE_KEY_PREFIX = 'waft:unreadable:';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export class StorageWriteError extends Error {}

function decodeValue<Value>(json: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
}

/** Moves a value that fails `schema` to a backup key, so that no later write overwrites it. */
async function decodeUserData<Value>(
  key: string,
  json: string | null,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  if (json === null) return null;
  try {
    return decodeValue(json, schema);
  } catch {
    await AsyncStorage.setItem(`${UNREADABLE_KEY_PREFIX}${Date.now()}:${key}`, json);
    await AsyncStorage.removeItem(key);
    return null;
  }
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

/** Rejects on an I/O error, because a default would later overwrite the stored value. */
export async function readUserData<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return decodeUserData(key, await AsyncStorage.getItem(key), schema);
}

export async function readUserDataByPrefix<Value>(
  keyPrefix: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const entries = await AsyncStorage.multiGet(await listKeys(keyPrefix));
  const values = await Promise.all(entries.map(([key, json]) => decodeUserData(key, json, schema)));
  return values.filter((value) => value !== null);
}

/** A value that cannot be read or decoded is a cache miss. */
export async function readCache<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : decodeValue(json, schema);
  } catch {
    return null;
  }
}

export async function writeValue(key: string, data: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  } catch (cause) {
    throw new StorageWriteError(`Writing the key ${key} failed.`, { cause });
  }
}

export function deleteValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function deleteValuesByPrefix(keyPrefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(keyPrefix));
}

export function deleteUnreadableValues(): Promise<void> {
  return deleteValuesByPrefix(UNREADABLE_KEY_PREFIX);
}
